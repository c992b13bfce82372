export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}
