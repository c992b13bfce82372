import { hash } from 'node:crypto';

export interface RandomSource {
  /** From `min` up to, but excluding, `max`. */
  getNumber: (min: number, max: number) => number;
  pickItem: <TItem>(items: readonly TItem[]) => TItem;
}

/** Equal names give equal sequences, so that every seeded company has the same history. */
export function createRandomSource(name: string): RandomSource {
  let drawCount = 0;

  function getNumber(min: number, max: number): number {
    drawCount += 1;
    const fraction = hash('sha256', `${name}:${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
    return min + fraction * (max - min);
  }

  function pickItem<TItem>(items: readonly TItem[]): TItem {
    const item = items[Math.floor(getNumber(0, items.length))];
    if (item === undefined) throw new RangeError('items must not be empty.');
    return item;
  }

  return { getNumber, pickItem };
}
