import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Sheet, Text } from '@/components';
import type { BatchStrategy } from '@/domain/planning/exclusions';
import { listReplanOptions, type PlannedBook, replanBooks } from '@/domain/planning/replan';
import { useSheet } from '@/features/common/useSheet';
import { useUndoableCommit } from '@/features/progress/useUndoableCommit';
import { useBook, useToday } from '@/runtime/hooks';

import { BatchPreview } from './BatchPreview';
import { ReplanSheet } from './ReplanSheet';
import { useFreezable } from './useFreezable';
import { usePlannedBooks } from './usePlannedBooks';
import { useStatusSentence } from './useStatusSentence';

function ReplanAllForm(props: { behindBooks: PlannedBook[]; onDone(): void }): ReactNode {
  const { t } = useTranslation('planning');
  const today = useToday();
  const commit = useUndoableCommit();
  const [behindBooks, freezeBooks] = useFreezable(props.behindBooks);
  const [strategy, setStrategy] = useState<BatchStrategy>('keepDate');
  const count = behindBooks.length;
  const books = behindBooks.map((records) => ({
    book: records.book,
    options: listReplanOptions(records, today),
  }));

  async function confirm(): Promise<void> {
    const bookIds = books.map(({ book }) => book.id);
    const message = t('catchUp.done', { count });
    if (await freezeBooks(() => commit(replanBooks(bookIds, strategy), message))) {
      props.onDone();
    }
  }

  return (
    <>
      <Text color="textMuted">{t('catchUp.message')}</Text>
      <BatchPreview books={books} strategy={strategy} onChange={setStrategy} />
      <Button label={t('catchUp.confirm', { count })} onPress={confirm} />
    </>
  );
}

/** Offers to replan the books that are behind. Shows nothing when there are none. */
export function CatchUpCard(): ReactNode {
  const { t } = useTranslation('planning');
  const describeStatus = useStatusSentence();
  const behindBooks = usePlannedBooks().filter(({ status }) => status.behindAmount > 0);
  const [first] = behindBooks;
  const count = behindBooks.length;
  const singleSheet = useSheet();
  const batchSheet = useSheet();
  // The sheets outlive the card, which disappears as soon as the replan is stored.
  const [selectedBookId, setSelectedBookId] = useState('');
  const selectedBook = useBook(selectedBookId);

  function openSheet(bookId: string): void {
    setSelectedBookId(bookId);
    (count === 1 ? singleSheet : batchSheet).open();
  }

  return (
    <>
      {first && (
        <Card>
          <Row gap="md">
            <IconTile icon={CalendarSync} tone="warning" size={40} />
            <Column fill>
              <Text variant="bodyStrong">{t('catchUp.title', { count })}</Text>
              <Text variant="small" color="textMuted" numberOfLines={4}>
                {count === 1
                  ? describeStatus(first.book, first.status)
                  : behindBooks.map(({ book }) => book.title).join(', ')}
              </Text>
            </Column>
          </Row>
          <Button
            isCompact
            variant="tonal"
            label={t('catchUp.review', { count })}
            onPress={() => openSheet(first.book.id)}
          />
        </Card>
      )}
      {selectedBook && <ReplanSheet {...singleSheet.control} book={selectedBook} />}
      <Sheet {...batchSheet.control} title={t('replan.titles.behind')}>
        <ReplanAllForm behindBooks={behindBooks} onDone={batchSheet.close} />
      </Sheet>
    </>
  );
}
