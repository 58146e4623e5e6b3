export interface Random {
  /** Returns a number in [0, 1). */
  next(): number;
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** A seeded linear congruential generator for sample data. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const nextInteger = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  return { next, nextInteger, pick: (items) => items[nextInteger(0, items.length - 1)]! };
}
