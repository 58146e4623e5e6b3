import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, EmptyState, Screen, ScrollContent } from '@/components';
import type { Book } from '@/domain/records';
import { useStatusActions } from '@/features/progress/useStatusActions';

/** Stands in for the plan editor until a finished book is started again. */
export function FinishedBookNotice({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['planning', 'progress']);
  const { setStatus, startNewRead } = useStatusActions(book);
  return (
    <Screen header={<BackHeader title={t('editor.title')} />}>
      <ScrollContent>
        <EmptyState
          icon={BookCheck}
          title={t('editor.finishedTitle')}
          message={t('editor.finishedMessage')}
        >
          <Button label={t('progress:status.readAgain')} onPress={startNewRead} />
          {book.isAbandoned && (
            <Button
              variant="secondary"
              label={t('progress:status.reopen')}
              onPress={() => setStatus('reading')}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
