import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import {
  MAX_OPTION_LABEL_LENGTH,
  MAX_QUESTION_LENGTH,
  MIN_OPTION_COUNT,
} from '@/domain/clubs/limits';
import { getLocalInstant } from '@/domain/dates';
import { foldText } from '@/domain/text';
import type { Clock } from '@/platform/core';

export type OptionValues = Schemas['NewPollOptionRequest'] & { label: string };

export interface PollValues {
  question: string;
  options: OptionValues[];
  clubId: string | null;
  closeDate: string;
  closeTime: string;
}

export const EMPTY_OPTION: OptionValues = { kind: 'text', label: '' };

function getOptionKey({ label, book, imageMediaId }: OptionValues): string {
  return imageMediaId ?? foldText(book ? `${book.title}\n${book.authors?.join()}` : label);
}

export function createPollSchema(
  t: TFunction<['polls', 'clubs']>,
  clock: Clock,
): z.ZodType<PollValues, PollValues> {
  const limitLength = (limit: number) =>
    z.string().trim().max(limit, t('clubs:tooLong', { limit }));
  const option = z
    .object({
      kind: z.enum(['text', 'book', 'image']),
      label: limitLength(MAX_OPTION_LABEL_LENGTH),
      book: z.custom<OptionValues['book']>().optional(),
      imageMediaId: z.string().optional(),
    })
    .refine(({ kind, label }) => kind === 'book' || label !== '', {
      path: ['label'],
      error: t('editor.labelRequired'),
    });
  const options = z
    .array(option)
    .min(MIN_OPTION_COUNT, t('editor.tooFewOptions', { limit: MIN_OPTION_COUNT }))
    .superRefine((values, context) => {
      values.map(getOptionKey).forEach((key, index, keys) => {
        if (key !== '' && keys.indexOf(key) < index) {
          const message = t('editor.duplicate');
          context.addIssue({ code: 'custom', path: [index, 'label'], message });
        }
      });
    });

  return z
    .object({
      question: limitLength(MAX_QUESTION_LENGTH).min(1, t('editor.questionRequired')),
      options,
      clubId: z.string().nullable(),
      closeDate: z.string(),
      closeTime: z.string(),
    })
    .refine(({ closeDate, closeTime }) => getLocalInstant(closeDate, closeTime) > clock.getNow(), {
      path: ['closeTime'],
      error: t('editor.inPast'),
    });
}

export function buildPollRequest(values: PollValues): Schemas['NewPollRequest'] {
  const { question, options, clubId, closeDate, closeTime } = values;
  return {
    clubId,
    question,
    closesAt: getLocalInstant(closeDate, closeTime).toISOString(),
    // The server labels a book with its catalog title.
    options: options.map(({ label, ...option }) => (option.book ? option : { ...option, label })),
  };
}
