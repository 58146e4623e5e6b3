import { readFileSync, statSync } from 'node:fs';

import { checkFileSize } from '@/domain/import/decodeFile';
import { FileRefusedError } from '@/domain/import/refusal';
import { describeRefusal } from '@/features/import/describeRefusal';
import { createTranslator } from '@/i18n/createTranslator';

import { RefusalError } from './command';

const HINTS: Record<string, string> = {
  ambiguousDates: ' Pass --date-order dmy or --date-order mdy.',
  unknownSource: ' Pass --source other to guess the columns.',
};

/** Calls `parse` with the bytes of a file, and turns a refusal into the message that the app shows. */
export function readImportFile<Result>(
  filePath: string,
  parse: (bytes: Uint8Array) => Result,
): Result {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new RefusalError(`${filePath} is not a file.`);
  }
  try {
    checkFileSize(stats.size);
    return parse(readFileSync(filePath));
  } catch (error) {
    if (!(error instanceof FileRefusedError)) {
      throw error;
    }
    const message = describeRefusal(error.refusal, createTranslator().getFixedT(null, 'import'));
    throw new RefusalError(message + (HINTS[error.refusal.code] ?? ''));
  }
}
