/** Reads a route's `messageSequence`, which is a string when it comes from a deep link. */
export function parseSequenceParam(param: number | string | undefined): number | undefined {
  return Math.max(0, Math.trunc(Number(param))) || undefined;
}
