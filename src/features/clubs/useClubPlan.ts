import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { proposeSchedule, type ReadDates } from '@/domain/clubs/reads';
import type { ScheduleDraft } from '@/domain/planning/schedule';
import type { Book } from '@/domain/records';
import { useLibrary, useToday } from '@/runtime/hooks';

/** The plan that the editor would propose for `book`, which need not be in the library yet. */
export function useProposedSchedule(book: Book, read: ReadDates): ScheduleDraft | null {
  const today = useToday();
  const plan = useLibrary((data) => data.plans.get(book.id));
  const logs = useLibrary((data) => data.logsByBookId.get(book.id));
  return useMemo(
    () => proposeSchedule({ book, plan, logs: logs ?? [] }, read, today),
    [book, plan, logs, read, today],
  );
}

/** Opens the plan editor on the club's dates. Nothing is stored until the member saves there. */
export function useOpenClubPlan(read: ReadDates): (bookId: string) => void {
  const navigation = useNavigation();
  const dates = { startDate: read.startDate, endDate: read.endDate };
  return (bookId) => navigation.navigate('PlanEditor', { bookId, ...dates });
}
