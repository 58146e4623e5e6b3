import type { Book, CalendarDate, ProgressUnit } from '../records';
import type { MilestoneItem } from './items';

export interface Total {
  amount: number;
  unit: ProgressUnit;
}

/** What is left to read for a due milestone. Today's includes any backlog; a later one does not. */
export function getDueAmount(
  { book, milestone, date }: MilestoneItem,
  today: CalendarDate,
): number {
  const { current } = book.progress;
  const startValue = date === today ? current : Math.max(current, milestone.startValue);
  return milestone.state === 'due' ? milestone.targetValue - startValue : 0;
}

function convertToPages(amount: number, { book, milestone }: MilestoneItem): number {
  const pageCount = getPageCount(book, milestone.unit, milestone.total) ?? 0;
  return Math.ceil((amount * pageCount) / milestone.total);
}

function getPageCount(book: Book, unit: ProgressUnit, total: number): number | null {
  return unit === 'pages' ? total : book.pageCount;
}

/**
 * Adds up an amount of each milestone: in their unit when they share one, otherwise in pages.
 * Returns null when that needs a page count that is unknown.
 */
export function sumMilestones(
  items: readonly MilestoneItem[],
  getAmount: (item: MilestoneItem) => number,
): Total | null {
  const unit = items[0]?.milestone.unit ?? 'pages';
  // Percentages of different books cannot be added.
  const isShared =
    items.length === 1 ||
    (unit !== 'percent' && items.every((item) => item.milestone.unit === unit));
  if (isShared) {
    return { unit, amount: items.reduce((sum, item) => sum + getAmount(item), 0) };
  }
  if (items.some(({ book, milestone }) => !getPageCount(book, milestone.unit, milestone.total))) {
    return null;
  }
  const amount = items.reduce((sum, item) => sum + convertToPages(getAmount(item), item), 0);
  return { unit: 'pages', amount };
}
