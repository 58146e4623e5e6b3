import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { BookDetails, LengthConstraint, LengthField } from '@/domain/catalog/editBook';
import { normalizeIsbn } from '@/domain/import/isbn';
import { MAX_TITLE_LENGTH, MAX_TOTAL } from '@/domain/limits';
import type { Format } from '@/i18n/format';

export type BookFormValues = Record<Exclude<keyof BookDetails, 'coverMediaId'>, string> &
  Pick<BookDetails, 'coverMediaId'>;

/** A comma before a suffix, as in "King, Jr.", belongs to the name. */
const AUTHOR_SEPARATOR = /;|,(?!\s*(?:Jr|Sr|I{2,3}|IV|PhD|MD)\b)/;
/** Digits, optionally grouped in thousands: `1276`, `1,276`, `1.276`, `1 276`. */
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.\s]\d{3})+)$/;
const UNITS_BY_FIELD = { pageCount: 'pages', chapterCount: 'chapters' } as const;

function splitList(text: string, separator: RegExp | string): string[] {
  return [...new Set(text.split(separator).map((item) => item.trim()))].filter(Boolean);
}

export function parseAuthors(text: string): string[] {
  return splitList(text, AUTHOR_SEPARATOR);
}

function parseLength(text: string): number | null {
  if (text === '') {
    return null;
  }
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

export function getFormValues(details: Partial<BookDetails>): BookFormValues {
  return {
    title: details.title ?? '',
    authors: details.authors?.join(', ') ?? '',
    pageCount: details.pageCount?.toString() ?? '',
    chapterCount: details.chapterCount?.toString() ?? '',
    genre: details.genre ?? '',
    isbn: details.isbn ?? '',
    series: details.series ?? '',
    tags: details.tags?.join(', ') ?? '',
    coverMediaId: details.coverMediaId ?? null,
  };
}

export function createBookFormSchema(
  t: TFunction<'catalog'>,
  format: Format,
  constraint: LengthConstraint | null,
): z.ZodType<BookDetails, BookFormValues> {
  const tooLong = t('errors.tooLong', { limit: format.formatNumber(MAX_TITLE_LENGTH) });
  const text = z.string().trim().max(MAX_TITLE_LENGTH, tooLong);
  const optionalText = text.transform((value) => value || null);

  function findLengthError(field: LengthField, length: number | null): string | null {
    const minimum = constraint?.field === field ? constraint.minimum : null;
    if (length === null) {
      return minimum === null ? null : t('errors.lengthRequired');
    }
    if (!(length >= 1 && length <= MAX_TOTAL)) {
      return t('errors.invalidLength', { limit: format.formatNumber(MAX_TOTAL) });
    }
    return minimum !== null && length < minimum
      ? t('errors.belowProgress', {
          position: format.formatPosition(minimum, UNITS_BY_FIELD[field]),
        })
      : null;
  }

  const createLengthSchema = (field: LengthField) =>
    text.transform(parseLength).superRefine((length, context) => {
      const message = findLengthError(field, length);
      if (message) {
        context.addIssue({ code: 'custom', message });
      }
    });

  return z.object({
    title: text.min(1, t('errors.titleRequired')),
    authors: text.transform(parseAuthors),
    pageCount: createLengthSchema('pageCount'),
    chapterCount: createLengthSchema('chapterCount'),
    genre: optionalText,
    isbn: text
      .refine((value) => value === '' || normalizeIsbn(value) !== null, t('errors.invalidIsbn'))
      .transform(normalizeIsbn),
    series: optionalText,
    tags: text.transform((value) => splitList(value, ',')),
    coverMediaId: z.string().nullable(),
  });
}
