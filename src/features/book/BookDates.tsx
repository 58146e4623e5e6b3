import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow, Section } from '@/components';
import { updateBook } from '@/domain/changes';
import { getLocalDate } from '@/domain/dates';
import type { Book, CalendarDate } from '@/domain/records';
import { DateRow } from '@/features/common/PickerRow';
import { useCommit } from '@/features/common/useCommit';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

export function BookDates({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const format = useFormat();
  const today = useToday();
  const commit = useCommit();
  const formatKnownDate = (date: CalendarDate | null) =>
    date ? format.formatDate(date, 'withYear') : t('dates.unknown');

  function getRowProps(field: 'startedAt' | 'finishedAt', title: string) {
    const onChange = (date: CalendarDate | null) =>
      commit(updateBook(book.id, { [field]: date }), {
        message: t('dates.saved'),
        undo: updateBook(book.id, { [field]: book[field] }),
      });
    const trailing = book[field] ? (
      <IconButton
        icon={X}
        variant="quiet"
        label={t('dates.clear', { name: title })}
        onPress={() => onChange(null)}
      />
    ) : undefined;
    return { title, date: book[field], placeholder: t('dates.unknown'), onChange, trailing };
  }

  return (
    <Section title={t('dates.title')}>
      <ListGroup>
        {book.status !== 'want' && (
          <DateRow
            {...getRowProps('startedAt', t('dates.started'))}
            maximumDate={book.finishedAt ?? today}
          />
        )}
        {book.status === 'finished' && (
          <DateRow
            {...getRowProps('finishedAt', t(book.isAbandoned ? 'dates.stopped' : 'dates.finished'))}
            minimumDate={book.startedAt ?? undefined}
            maximumDate={today}
          />
        )}
        {book.pastReads.map(({ startedAt, finishedAt, isAbandoned }, index) => (
          <ListRow
            key={index}
            title={t('dates.pastRead', { number: index + 1 })}
            subtitle={isAbandoned ? t('common:status.abandoned') : undefined}
            value={
              startedAt
                ? t('dates.range', {
                    start: formatKnownDate(startedAt),
                    end: formatKnownDate(finishedAt),
                  })
                : formatKnownDate(finishedAt)
            }
          />
        ))}
        <ListRow
          title={t('dates.added')}
          value={formatKnownDate(getLocalDate(new Date(book.createdAt)))}
        />
      </ListGroup>
    </Section>
  );
}
