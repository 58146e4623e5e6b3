import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, Screen } from '@/components';
import { RemovedBookScreen } from '@/features/common/RemovedBookScreen';
import { HistoryList } from '@/features/progress/HistoryList';
import { useProgressActions } from '@/features/progress/ProgressProvider';
import { useBook } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ProgressHistoryScreen({ route }: ScreenProps<'ProgressHistory'>): ReactNode {
  const { t } = useTranslation('progress');
  const { openLogSheet } = useProgressActions();
  const book = useBook(route.params.bookId);
  if (!book) {
    return <RemovedBookScreen />;
  }
  return (
    <Screen
      header={<BackHeader title={t('history.title')} />}
      footer={
        book.status !== 'finished' && (
          <Button label={t('log.title')} onPress={() => openLogSheet(book.id)} />
        )
      }
    >
      <HistoryList book={book} />
    </Screen>
  );
}
