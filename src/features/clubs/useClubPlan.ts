import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { proposeSchedule, type ReadDates } from '@/domain/clubs/reads';
import type { ScheduleDraft } from '@/domain/planning/schedule';
import type { Book } from '@/domain/records';
import { useLibrary, useToday } from '@/runtime/hooks';

/** The plan that the editor would propose for `book`, which need not be in the library yet. */
export function useProposedSchedule(book: Book, read: ReadDates): ScheduleDraft | null {
  const today = useToday();
  const plans = useLibrary((data) => data.plans);
  const logsByBookId = useLibrary((data) => data.logsByBookId);
  return useMemo(
    () => proposeSchedule(book, read, { plans, logsByBookId }, today),
    [book, read, plans, logsByBookId, today],
  );
}

/** Opens the plan editor on the club's dates. Nothing is stored until the member saves there. */
export function useOpenClubPlan({ startDate, endDate }: ReadDates): (bookId: string) => void {
  const navigation = useNavigation();
  return (bookId) => navigation.navigate('PlanEditor', { bookId, startDate, endDate });
}
