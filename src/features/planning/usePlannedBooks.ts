import { useMemo } from 'react';

import { listPlannedBooks, type PlannedBook } from '@/domain/planning/replan';
import { useLibrary, useToday } from '@/runtime/hooks';

export function usePlannedBooks(): PlannedBook[] {
  const data = useLibrary((library) => library);
  const today = useToday();
  return useMemo(() => listPlannedBooks(data, today), [data, today]);
}
