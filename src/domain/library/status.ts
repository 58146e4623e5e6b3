import type { Book, BookStatus } from '../records';

export type DisplayStatus = BookStatus | 'paused' | 'abandoned';

export function getDisplayStatus(
  book: Pick<Book, 'status' | 'isPaused' | 'isAbandoned'>,
): DisplayStatus {
  if (book.status === 'reading' && book.isPaused) {
    return 'paused';
  }
  return book.status === 'finished' && book.isAbandoned ? 'abandoned' : book.status;
}

/** From 0 to 1. Zero while the total is unknown. */
export function getProgressFraction({ progress }: Pick<Book, 'progress'>): number {
  return progress.total ? progress.current / progress.total : 0;
}
