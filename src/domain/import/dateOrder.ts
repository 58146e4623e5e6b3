import { type DateOrder, type ParsedDate, splitDateRanges } from './cells/dates';
import type { ColumnIndexes } from './columns';
import { type AmbiguousDate, FileRefusedError } from './refusal';
import type { TableRow } from './table/splitRows';
import { type Task, visitInBatches } from './task';

const DATE_FIELDS = ['startedAt', 'finishedAt', 'stoppedAt', 'readDates', 'addedAt'] as const;

/**
 * Decides the day and month order from the dates that have only one reading. Refuses the file when
 * a reading date has two and no date decides, or the deciding dates disagree. Returns null when
 * the order does not matter.
 */
export function* detectDateOrder(
  rows: readonly TableRow[],
  columns: ColumnIndexes,
  parseDate: (text: string) => ParsedDate,
): Task<DateOrder | null> {
  const fields = DATE_FIELDS.filter((field) => columns[field] !== undefined);
  const orders = new Set<DateOrder>();
  let example = null as AmbiguousDate | null;

  function inspectDate(text: string, rowNumber: number, isReadingDate: boolean): void {
    const readings = parseDate(text);
    if (typeof readings === 'string' || readings.dmy === readings.mdy) {
      return;
    }
    const { dmy, mdy } = readings;
    if (dmy === null || mdy === null) {
      orders.add(dmy ? 'dmy' : 'mdy');
    } else if (isReadingDate) {
      example ??= { rowNumber, text, dmy, mdy };
    }
  }

  yield* visitInBatches(rows, ({ cells, rowNumber, condition }) => {
    for (const field of condition === 'damaged' ? [] : fields) {
      const text = cells[columns[field]!]?.trim();
      if (text && field === 'readDates') {
        splitDateRanges(text)
          .flat()
          .forEach((date) => inspectDate(date, rowNumber, true));
      } else if (text) {
        inspectDate(text, rowNumber, field !== 'addedAt');
      }
    }
  });

  if (orders.size !== 1 && example) {
    throw new FileRefusedError({ code: 'ambiguousDates', example });
  }
  return orders.size === 1 ? [...orders][0]! : null;
}
