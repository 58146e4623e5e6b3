import { useTranslation } from 'react-i18next';

import type { PlanStatus } from '@/domain/planning/status';
import type { Book } from '@/domain/records';
import { useFormat } from '@/i18n/format';

import { usePlanText } from './usePlanText';

const MAX_TITLE_LENGTH = 48;

/** Returns a formatter of sentences such as "Jane Eyre is 70 pages behind." */
export function useStatusSentence(): (book: Book, status: PlanStatus) => string {
  const { t } = useTranslation('planning');
  const { formatAmount } = useFormat();
  const { formatDay } = usePlanText();

  return (book, { state, schedule, behindAmount }) => {
    const characters = [...book.title];
    const title =
      characters.length > MAX_TITLE_LENGTH
        ? `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`
        : book.title;
    if (state === 'behind') {
      return t('replan.behind', { title, amount: formatAmount(behindAmount, schedule.unit) });
    }
    const amount = formatAmount(schedule.total - book.progress.current, schedule.unit);
    return state === 'overdue'
      ? t('replan.overdue', { title, amount, date: formatDay(schedule.endDate) })
      : t('replan.remaining', { title, amount });
  };
}
