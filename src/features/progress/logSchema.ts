import { z } from 'zod';

import type { LogInput } from '@/domain/progress/logProgress';
import type { Book, CalendarDate } from '@/domain/records';

import {
  parseBoundedField,
  parseScale,
  scaleSchema,
  type ScaleValues,
  type Wording,
} from './formSchemas';

export interface LogValues extends ScaleValues {
  value: string;
  /** Null stands for today, so a sheet left open past midnight logs the new day. */
  date: CalendarDate | null;
  isBaseline: boolean;
}

export function createLogSchema(
  book: Book,
  today: CalendarDate,
  wording: Wording,
): z.ZodType<LogInput, LogValues> {
  return scaleSchema
    .extend({ value: z.string(), date: z.iso.date().nullable(), isBaseline: z.boolean() })
    .transform((values, context): LogInput => {
      const scale = parseScale(book, values, wording, context);
      const bounds = { min: 0, max: scale?.total ?? 0 };
      const value = scale && parseBoundedField('value', values.value, bounds, wording, context);
      if (scale === null || value === null) {
        return z.NEVER;
      }
      const date = values.date ?? today;
      if (value === book.progress.current && date === today) {
        const message = wording.t('errors.unchanged');
        context.addIssue({ code: 'custom', path: ['value'], message });
      }
      return { value, date, scale, kind: values.isBaseline ? 'baseline' : 'reading' };
    });
}
