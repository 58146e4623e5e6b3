import type { ReactNode } from 'react';

import { RemovedBookScreen } from '@/features/common/RemovedBookScreen';
import { FinishedBookNotice } from '@/features/planning/editor/FinishedBookNotice';
import { PlanEditor } from '@/features/planning/editor/PlanEditor';
import { useBook } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function PlanEditorScreen({ route, navigation }: ScreenProps<'PlanEditor'>): ReactNode {
  const book = useBook(route.params.bookId);
  if (!book) {
    return <RemovedBookScreen />;
  }
  return book.status === 'finished' ? (
    <FinishedBookNotice book={book} />
  ) : (
    <PlanEditor book={book} suggestedDates={route.params} onDone={navigation.goBack} />
  );
}
