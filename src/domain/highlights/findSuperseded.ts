import { type Clipping, getClippingKey } from './clippings';
import type { Range } from './metadata';

/** Bounds the work for a book whose clippings all share one page or location. */
const MAX_COMPARISON_COUNT = 30;

function isResized(left: Clipping, right: Clipping): boolean {
  return (
    left.type === right.type && (left.text.includes(right.text) || right.text.includes(left.text))
  );
}

function findResized(clippings: Clipping[], getRange: (clipping: Clipping) => Range): Clipping[] {
  const sorted = clippings.slice().sort((left, right) => getRange(left)[0] - getRange(right)[0]);
  const resized: Clipping[] = [];
  sorted.forEach((clipping, index) => {
    const lastIndex = Math.min(sorted.length - 1, index + MAX_COMPARISON_COUNT);
    for (let otherIndex = index + 1; otherIndex <= lastIndex; otherIndex++) {
      const other = sorted[otherIndex]!;
      if (getRange(other)[0] > getRange(clipping)[1]) {
        break;
      }
      if (isResized(clipping, other)) {
        resized.push(clipping.entryNumber < other.entryNumber ? clipping : other);
      }
    }
  });
  return resized;
}

/**
 * Returns the clippings of one book that a later one replaces. A Kindle appends a new entry when a
 * highlight is resized or a note is extended, and keeps the old one.
 */
export function findSuperseded(clippings: Clipping[]): Set<Clipping> {
  const latest = new Set(
    new Map(clippings.map((clipping) => [getClippingKey(clipping), clipping])).values(),
  );
  const located = [...latest].filter((clipping) => clipping.locations);
  const paged = [...latest].filter((clipping) => !clipping.locations && clipping.pages);
  return new Set([
    ...clippings.filter((clipping) => !latest.has(clipping)),
    ...findResized(located, (clipping) => clipping.locations!),
    ...findResized(paged, (clipping) => clipping.pages!),
  ]);
}
