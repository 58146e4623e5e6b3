/** The records of a version 1 backup, within the limits that the server accepts. */
import { z } from 'zod';

import {
  MAX_CUSTOM_FIELD_COUNT,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL,
} from '../limits';
import type { AlertOverride, Annotation, Book, Plan, Profile, ProgressLog } from '../records';

const id = z.guid();
const date = z.iso.date();
const instant = z.iso.datetime({ offset: true });
const time = z.iso.time({ precision: -1 });
const text = z.string().max(MAX_TEXT_LENGTH);
const position = z.int().min(0).max(MAX_TOTAL);
const total = position.min(1);
const unit = z.enum(['pages', 'chapters', 'percent']);
const visibility = z.enum(['private', 'followers', 'public']);
const milestone = z.object({ date, targetValue: position });

const edition = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  authors: z.array(text),
  isbn: z
    .string()
    .regex(/^\d{13}$/)
    .nullable(),
  pageCount: position.nullable(),
  chapterCount: position.nullable(),
  genre: text.nullable(),
  coverMediaId: id.nullable(),
});

export const bookSchema: z.ZodType<Book> = edition.extend({
  id,
  catalogBookId: id.nullable(),
  origin: z.enum(['manual', 'catalog', 'import']),
  catalogSubmission: edition.nullable(),
  series: text.nullable(),
  tags: z.array(text),
  status: z.enum(['want', 'reading', 'finished']),
  isPaused: z.boolean(),
  isAbandoned: z.boolean(),
  progress: z
    .object({ unit, total: total.nullable(), current: position })
    .refine((progress) => progress.current <= (progress.total ?? MAX_TOTAL)),
  readIndex: position,
  startedAt: date.nullable(),
  finishedAt: date.nullable(),
  pastReads: z.array(
    z.object({ startedAt: date.nullable(), finishedAt: date.nullable(), isAbandoned: z.boolean() }),
  ),
  rating: z.number().min(0).max(5).nullable(),
  review: text,
  notes: text,
  customFields: z
    .record(text, text)
    .refine((fields) => Object.keys(fields).length <= MAX_CUSTOM_FIELD_COUNT),
  visibility,
  shareToken: z.null(),
  createdAt: instant,
});

export const planSchema: z.ZodType<Plan> = z.object({
  id,
  schedule: z
    .object({
      mode: z.enum(['endDate', 'pace']),
      unit,
      total,
      startDate: date,
      startValue: position,
      endDate: date,
      dailyPace: total.nullable(),
      distribution: z.enum(['fixed', 'even']),
      excludedWeekdays: z.array(z.int().min(0).max(6)),
      excludedDates: z.array(date),
      milestones: z.array(milestone),
      createdAt: instant,
    })
    .nullable(),
  archivedMilestones: z.array(
    milestone.extend({
      startValue: position,
      unit,
      total,
      readIndex: position,
      isDone: z.boolean(),
    }),
  ),
});

export const logSchema: z.ZodType<ProgressLog> = z.object({
  id,
  bookId: id,
  kind: z.enum(['reading', 'baseline', 'retraction']),
  value: position,
  unit,
  total,
  readIndex: position,
  date,
  loggedAt: instant,
  replacesLogId: id.nullable(),
});

export const annotationSchema: z.ZodType<Annotation> = z.object({
  id,
  bookId: id,
  type: z.enum(['note', 'quote', 'theory', 'question']),
  text,
  page: position.nullable(),
  location: text.nullable(),
  imageMediaId: id.nullable(),
  audioMediaId: id.nullable(),
  audioDurationMs: z.int().min(0).nullable(),
  isFavorite: z.boolean(),
  source: z.enum(['typed', 'camera', 'voice', 'shared', 'imported']),
  createdAt: instant,
});

export const alertOverrideSchema: z.ZodType<AlertOverride> = z.object({
  id: text,
  targetType: z.enum(['milestone', 'start', 'finish', 'club']),
  targetId: text,
  date,
  setting: z.union([
    z.object({ mode: z.literal('default') }),
    z.object({ mode: z.literal('none') }),
    z.object({ mode: z.literal('custom'), time, offsetMinutes: z.int().min(0) }),
  ]),
});

export const profileSchema: z.ZodType<Profile> = z.object({
  id,
  displayName: z.string().max(MAX_DISPLAY_NAME_LENGTH),
  avatarMediaId: id.nullable(),
  isPublic: z.boolean(),
  defaultVisibility: visibility,
  theme: z.enum(['system', 'light', 'dark']),
  quoteTime: time.nullable(),
  reminderTime: time.nullable(),
  widgetQuoteSource: z
    .union([
      z.object({ kind: z.literal('favorites') }),
      z.object({ kind: z.literal('book'), bookId: id }),
    ])
    .nullable(),
  widgetRotationMinutes: z.literal([15, 60, 360, 1440]),
  yearlyGoal: position.nullable(),
});

/** The records of each list are checked one by one, so that the check can pause. */
export const envelopeSchema = z.object({
  exportedAt: instant,
  profile: profileSchema,
  books: z.array(z.unknown()),
  plans: z.array(z.unknown()),
  logs: z.array(z.unknown()),
  annotations: z.array(z.unknown()),
  alertOverrides: z.array(z.unknown()),
});
