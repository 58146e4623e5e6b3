import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_TOTAL } from '@/domain/limits';
import { getKnownTotal, PERCENT_TOTAL, type Scale } from '@/domain/progress/units';
import type { Book, ProgressUnit } from '@/domain/records';
import type { Format } from '@/i18n/format';

/** What a schema needs to word its errors. */
export interface Wording {
  t: TFunction<'progress'>;
  format: Format;
}

const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+) ?%?$/;

/** Accepts "1200", "1,200" and "45%". Returns NaN for anything else. */
export function parseWholeNumber(text: string): number {
  return WHOLE_NUMBER.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** Parses the field `name`. Outside `min` to `max`, it reports an issue and returns null. */
export function parseBoundedField(
  name: string,
  text: string,
  { min, max }: { min: number; max: number },
  { t, format }: Wording,
  context: z.RefinementCtx,
): number | null {
  const value = parseWholeNumber(text);
  if (value >= min && value <= max) {
    return value;
  }
  const message = t('errors.outOfRange', { min, max: format.formatNumber(max) });
  context.addIssue({ code: 'custom', path: [name], message });
  return null;
}

export const scaleSchema = z.object({
  unit: z.enum(['pages', 'chapters', 'percent']),
  total: z.string(),
});

export type ScaleValues = z.input<typeof scaleSchema>;

export function getScaleValues(book: Book, unit: ProgressUnit = book.progress.unit): ScaleValues {
  return { unit, total: String(getKnownTotal(book, unit) ?? '') };
}

/** Parses the fields of `scaleSchema`. For an invalid total, it reports an issue and returns null. */
export function parseScale(
  book: Book,
  { unit, total: text }: ScaleValues,
  wording: Wording,
  context: z.RefinementCtx,
): Scale | null {
  if (unit === 'percent') {
    return { unit, total: PERCENT_TOTAL };
  }
  const total = parseBoundedField('total', text, { min: 1, max: MAX_TOTAL }, wording, context);
  if (total !== null && unit === book.progress.unit && total < book.progress.current) {
    const position = wording.format.formatPosition(book.progress.current, unit);
    const message = wording.t('errors.totalBelowCurrent', { position });
    context.addIssue({ code: 'custom', path: ['total'], message });
    return null;
  }
  return total === null ? null : { unit, total };
}
