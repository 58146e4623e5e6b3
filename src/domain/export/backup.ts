import type { z } from 'zod';

import { checkFileSize, decodeFile } from '../import/decodeFile';
import { FileRefusedError } from '../import/refusal';
import { scaleProgress, type Task, visitInBatches } from '../import/task';
import type {
  AlertOverride,
  Annotation,
  Book,
  Instant,
  LibraryData,
  Plan,
  Profile,
  ProgressLog,
} from '../records';
import * as schemas from './backupSchemas';

const BACKUP_FORMAT = 'pacemark-backup';
const BACKUP_VERSION = 1;

/** Above the import limit, because a backup holds every annotation and log of a library. */
export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

export interface Backup {
  exportedAt: Instant;
  profile: Profile;
  books: Book[];
  plans: Plan[];
  logs: ProgressLog[];
  annotations: Annotation[];
  alertOverrides: AlertOverride[];
}

/** Share tokens are left out, because anyone who holds one can open its page. */
export function serializeBackup(data: LibraryData, exportedAt: Instant): string {
  const backup: Backup = {
    exportedAt,
    profile: data.profile,
    books: [...data.books.values()].map((book) => ({ ...book, shareToken: null })),
    plans: [...data.plans.values()],
    logs: [...data.logsByBookId.values()].flat(),
    annotations: [...data.annotations.values()],
    alertOverrides: [...data.alertOverrides.values()],
  };
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: PropertyKey[],
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const fullPath = [...path, ...result.error.issues[0]!.path].join('.');
    throw new FileRefusedError({ code: 'damagedBackup', path: fullPath });
  }
  return result.data;
}

function* validateList<Value>(
  schema: z.ZodType<Value>,
  values: unknown[],
  name: string,
): Task<Value[]> {
  const records: Value[] = [];
  yield* visitInBatches(values, (value) =>
    records.push(validateValue(schema, value, [name, records.length])),
  );
  return records;
}

function parseJson(text: string): { format?: unknown; version?: unknown } | null {
  try {
    return JSON.parse(text);
  } catch {
    const isTruncated = text.slice(0, 100).includes(BACKUP_FORMAT);
    throw new FileRefusedError({ code: isTruncated ? 'truncatedBackup' : 'notBackup' });
  }
}

/** Refuses the whole file when any record is invalid, so that nothing is half restored. */
export function* parseBackup(bytes: Uint8Array): Task<Backup> {
  checkFileSize(bytes.length, MAX_BACKUP_BYTES);
  const json = parseJson(decodeFile(bytes));
  if (json?.format !== BACKUP_FORMAT || typeof json.version !== 'number') {
    throw new FileRefusedError({ code: 'notBackup' });
  }
  if (json.version > BACKUP_VERSION) {
    throw new FileRefusedError({ code: 'newerBackup' });
  }
  const { books, plans, logs, annotations, alertOverrides, ...rest } = validateValue(
    schemas.envelopeSchema,
    json,
    [],
  );
  return {
    ...rest,
    books: yield* scaleProgress(validateList(schemas.bookSchema, books, 'books'), 0, 0.4),
    plans: yield* scaleProgress(validateList(schemas.planSchema, plans, 'plans'), 0.4, 0.5),
    logs: yield* scaleProgress(validateList(schemas.logSchema, logs, 'logs'), 0.5, 0.7),
    annotations: yield* scaleProgress(
      validateList(schemas.annotationSchema, annotations, 'annotations'),
      0.7,
      0.95,
    ),
    alertOverrides: yield* scaleProgress(
      validateList(schemas.alertOverrideSchema, alertOverrides, 'alertOverrides'),
      0.95,
      1,
    ),
  };
}
