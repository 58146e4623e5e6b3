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
