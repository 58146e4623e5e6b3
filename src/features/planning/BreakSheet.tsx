import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Chip,
  ChipRow,
  Column,
  ListGroup,
  Sheet,
  type SheetControl,
  Text,
} from '@/components';
import { addDays, countDaysBetween } from '@/domain/dates';
import { type BatchStrategy, listBreakOptions, takeBreak } from '@/domain/planning/exclusions';
import { getLatestEndDate } from '@/domain/planning/readingDays';
import { DateRow } from '@/features/common/PickerRow';
import { useUndoableCommit } from '@/features/progress/useUndoableCommit';
import { useToday } from '@/runtime/hooks';

import { BatchPreview } from './BatchPreview';
import { useFreezable } from './useFreezable';
import { usePlannedBooks } from './usePlannedBooks';
import { usePlanText } from './usePlanText';

const PRESET_DAY_COUNTS = [1, 3, 7, 14];

function BreakForm({ bookId, onDone }: { bookId?: string; onDone(): void }): ReactNode {
  const { t } = useTranslation('planning');
  const today = useToday();
  const commit = useUndoableCommit();
  const { formatDay } = usePlanText();
  const [plannedBooks, freezeBooks] = useFreezable(usePlannedBooks());
  const [first, setFirst] = useState(today);
  const [dayCount, setDayCount] = useState(7);
  const [strategy, setStrategy] = useState<BatchStrategy>('keepPace');

  const range = { first, last: addDays(first, dayCount - 1) };
  const books = plannedBooks
    .filter(({ book }) => bookId === undefined || book.id === bookId)
    .map((records) => ({ book: records.book, options: listBreakOptions(records, range, today) }))
    .filter(({ options }) => options.length > 0);

  async function confirm(): Promise<void> {
    const bookIds = books.map(({ book }) => book.id);
    const message = t('break.done', { date: formatDay(range.last) });
    if (await freezeBooks(() => commit(takeBreak(bookIds, range, strategy), message))) {
      onDone();
    }
  }

  return (
    <>
      <Column gap="sm">
        <Text color="textMuted">{t(bookId ? 'break.introOne' : 'break.introAll')}</Text>
        <ChipRow>
          {PRESET_DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t('daysOff.count', { count })}
              isSelected={count === dayCount}
              onPress={() => setDayCount(count)}
            />
          ))}
        </ChipRow>
        <ListGroup>
          <DateRow
            title={t('break.from')}
            date={first}
            minimumDate={today}
            maximumDate={getLatestEndDate(today)}
            onChange={setFirst}
          />
          <DateRow
            title={t('break.until')}
            date={range.last}
            minimumDate={first}
            maximumDate={getLatestEndDate(today)}
            onChange={(last) => setDayCount(Math.max(1, countDaysBetween(first, last) + 1))}
          />
        </ListGroup>
      </Column>
      {books.length > 0 ? (
        <BatchPreview books={books} strategy={strategy} onChange={setStrategy} />
      ) : (
        <Banner message={t('break.unaffected')} />
      )}
      <Button label={t('break.confirm')} disabled={books.length === 0} onPress={confirm} />
    </>
  );
}

/** Excludes a date range from one plan or, without `bookId`, from all. */
export function BreakSheet({ bookId, ...sheet }: SheetControl & { bookId?: string }): ReactNode {
  const { t } = useTranslation('planning');
  return (
    <Sheet {...sheet} title={t('break.title')}>
      <BreakForm bookId={bookId} onDone={sheet.onClose} />
    </Sheet>
  );
}
