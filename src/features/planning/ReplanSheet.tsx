import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, OptionCard, Sheet, type SheetControl } from '@/components';
import { WEEKEND } from '@/domain/planning/readingDays';
import {
  chooseReplanOption,
  listReplanOptions,
  replanBooks,
  type ReplanOption,
  type ReplanStrategy,
} from '@/domain/planning/replan';
import { getDailyPace, getFinishDate } from '@/domain/planning/schedule';
import { getPlanStatus } from '@/domain/planning/status';
import type { Book, Schedule } from '@/domain/records';
import { BookHeading } from '@/features/progress/BookHeading';
import { useBookRecords } from '@/features/progress/useBookRecords';
import { useUndoableCommit } from '@/features/progress/useUndoableCommit';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

import { STRATEGY_ICONS } from './strategyIcons';
import { useFreezable } from './useFreezable';
import { usePlanText } from './usePlanText';
import { useStatusSentence } from './useStatusSentence';

interface StrategyCardProps {
  option: ReplanOption;
  previous: Schedule;
  isSelected: boolean;
  onPress(): void;
}

function StrategyCard({ option, previous, ...card }: StrategyCardProps): ReactNode {
  const { t } = useTranslation('planning');
  const { formatNumber } = useFormat();
  const { formatDay, formatPace, formatSummary } = usePlanText();
  const { strategy, schedule } = option;
  const pace = getDailyPace(schedule);
  const previousPace = getDailyPace(previous);
  const isComparable = Number.isInteger(pace) && Number.isInteger(previousPace);
  const addsWeekends =
    strategy === 'addWeekdays' && previous.excludedWeekdays.join() === WEEKEND.join();
  const description =
    strategy === 'keepDate' && isComparable && pace !== previousPace
      ? t(pace > previousPace ? 'replan.faster' : 'replan.slower', {
          pace: formatPace(pace, schedule.unit),
          previous: formatNumber(previousPace),
          date: formatDay(getFinishDate(schedule)),
        })
      : formatSummary(schedule);
  return (
    <OptionCard
      {...card}
      icon={STRATEGY_ICONS[strategy]}
      label={t(`replan.strategies.${addsWeekends ? 'addWeekends' : strategy}`)}
      description={description}
    />
  );
}

function ReplanForm({ book, onDone }: { book: Book; onDone(): void }): ReactNode {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const commit = useUndoableCommit();
  const { formatSummary } = usePlanText();
  const describeStatus = useStatusSentence();
  const [strategy, setStrategy] = useState<ReplanStrategy>('keepDate');
  const [records, freezeRecords] = useFreezable(useBookRecords(book));

  const { isPaused, progress } = records.book;
  const status = getPlanStatus({ ...records.book, isPaused: false }, records.plan, today);
  const options = listReplanOptions(records, today);
  const selected = chooseReplanOption(options, strategy);
  const amount = format.formatAmount(progress.current, progress.unit);
  const sentences = [
    status ? describeStatus(records.book, status) : book.title,
    progress.current > 0 && t('replan.progressKept', { amount }),
  ];

  async function replan(option: ReplanOption): Promise<void> {
    const message = t('replan.done', { summary: formatSummary(option.schedule) });
    if (await freezeRecords(() => commit(replanBooks([book.id], option.strategy), message))) {
      onDone();
    }
  }

  function openEditor(): void {
    onDone();
    navigation.navigate('PlanEditor', { bookId: book.id });
  }

  return (
    <>
      <BookHeading
        book={book}
        title={t(`replan.titles.${isPaused ? 'paused' : (status?.state ?? 'onTrack')}`)}
        description={sentences.filter(Boolean).join('\n')}
      />
      <Column gap="md" role="radiogroup">
        {status &&
          options.map((option) => (
            <StrategyCard
              key={option.strategy}
              option={option}
              previous={status.schedule}
              isSelected={option === selected}
              onPress={() => setStrategy(option.strategy)}
            />
          ))}
      </Column>
      <Column gap="xs">
        {selected && (
          <Button
            label={t(isPaused ? 'replan.confirmResume' : 'replan.confirm')}
            onPress={() => replan(selected)}
          />
        )}
        <Button variant="quiet" label={t('replan.adjust')} onPress={openEditor} />
      </Column>
    </>
  );
}

/** Previews the ways to replan one book. For a paused book, replanning also resumes it. */
export function ReplanSheet({ book, ...sheet }: SheetControl & { book: Book }): ReactNode {
  return (
    <Sheet {...sheet}>
      <ReplanForm book={book} onDone={sheet.onClose} />
    </Sheet>
  );
}
