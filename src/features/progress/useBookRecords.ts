import { useMemo } from 'react';

import type { BookRecords } from '@/domain/planning/replan';
import type { Book } from '@/domain/records';
import { useLibrary } from '@/runtime/hooks';

export function useBookRecords(book: Book): BookRecords {
  const plan = useLibrary((data) => data.plans.get(book.id));
  const logs = useLibrary((data) => data.logsByBookId.get(book.id));
  return useMemo(() => ({ book, plan, logs: logs ?? [] }), [book, plan, logs]);
}
