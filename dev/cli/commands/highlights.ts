import { parseClippings } from '@/domain/highlights/parseClippings';
import { completeTask } from '@/domain/import/task';

import { RefusalError } from '../command';
import { readImportFile } from '../readImportFile';

/** Prints the annotations and the skipped entries of a Kindle clippings file. */
export function run(args: string[]): object {
  if (args.length !== 1) {
    throw new RefusalError('Usage: npm run cli -- highlights FILE');
  }
  const parsed = readImportFile(args[0]!, (bytes) => completeTask(parseClippings(bytes)));
  return {
    entryCount: parsed.entryCount,
    books: parsed.books.map(({ title, authors, clippings }) => ({
      title,
      authors,
      annotations: clippings.map(({ type, text, page, location }) => ({
        type,
        text,
        page,
        location,
      })),
    })),
    skippedEntries: parsed.skippedEntries,
  };
}
