import History from 'lucide-react-native/icons/history';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, ListContent, ListItemFrame, ListRow, Sheet, Text } from '@/components';
import { type HistoryEntry, listReads, type ReadHistory } from '@/domain/progress/history';
import type { Book, ProgressLog } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { spacing } from '@/theme';

import { BookHeading } from './BookHeading';
import { CorrectionForm } from './CorrectionForm';
import { useBookRecords } from './useBookRecords';
import { useProgressText } from './useProgressText';

type HistoryItem =
  | { type: 'read'; read: ReadHistory }
  | { type: 'entry'; entry: HistoryEntry; index: number; count: number };

function listItems(reads: ReadHistory[]): HistoryItem[] {
  const isEmpty = reads.length === 1 && reads[0]?.entries.length === 0;
  return (isEmpty ? [] : reads).flatMap((read): HistoryItem[] => [
    { type: 'read', read },
    ...read.entries.map((entry, index): HistoryItem => {
      return { type: 'entry', entry, index, count: read.entries.length };
    }),
  ]);
}

function ReadHeading({ read, isCurrent }: { read: ReadHistory; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const { startedAt, finishedAt, isAbandoned, readIndex } = read;
  const endKey = isAbandoned ? 'history.stopped' : 'history.finished';
  const dates = [
    startedAt && t('history.started', { date: formatDate(startedAt, 'withYear') }),
    finishedAt && t(endKey, { date: formatDate(finishedAt, 'withYear') }),
  ];
  return (
    <Column gap="xs" style={[styles.heading, !isCurrent && styles.pastHeading]}>
      <Text variant="caption" role="heading">
        {isCurrent ? t('history.currentRead') : t('history.read', { number: readIndex + 1 })}
      </Text>
      <Text variant="small" color="textMuted">
        {dates.filter(Boolean).join(' · ') || t('history.noDates')}
      </Text>
    </Column>
  );
}

function EntryRow({ entry, onPress }: { entry: HistoryEntry; onPress(): void }): ReactNode {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const formatProgress = useProgressText();
  const today = useToday();
  const { log } = entry;
  const isBaseline = log.kind === 'baseline';
  const amount = format.formatAmount(Math.abs(entry.amount), log.unit);
  const change = t(entry.amount < 0 ? 'history.loss' : 'history.gain', { amount });
  return (
    <ListRow
      title={isBaseline ? t('history.baseline') : format.formatRelativeDate(log.date, today)}
      subtitle={formatProgress({ ...log, current: log.value })}
      value={isBaseline ? undefined : change}
      onPress={onPress}
    />
  );
}

/** The logs of every read of a book. Pressing one corrects or removes it. */
export function HistoryList({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('progress');
  const formatProgress = useProgressText();
  const { logs } = useBookRecords(book);
  const items = useMemo(() => listItems(listReads(book, logs)), [book, logs]);
  const sheet = useSheet();
  const [selectedLog, setSelectedLog] = useState<ProgressLog | null>(null);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'read') {
      return <ReadHeading read={item.read} isCurrent={item.read.readIndex === book.readIndex} />;
    }
    const select = () => {
      setSelectedLog(item.entry.log);
      sheet.open();
    };
    return (
      <ListItemFrame index={item.index} count={item.count}>
        <EntryRow entry={item.entry} onPress={select} />
      </ListItemFrame>
    );
  }

  return (
    <>
      <ListContent
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        keyExtractor={(item) =>
          item.type === 'read' ? String(item.read.readIndex) : item.entry.log.id
        }
        ListHeaderComponent={
          <BookHeading book={book} title={book.title} description={formatProgress(book.progress)} />
        }
        ListEmptyComponent={
          <EmptyState
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
      <Sheet {...sheet.control} title={t('history.correctTitle')}>
        {selectedLog && <CorrectionForm log={selectedLog} onDone={sheet.close} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  pastHeading: { paddingTop: spacing.xxl },
});
