import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Section } from '@/components';
import { type CalendarItem, getItemKey } from '@/domain/calendar/items';
import { getDueAmount, sumMilestones } from '@/domain/calendar/totals';
import { listPlannedBooks } from '@/domain/planning/replan';
import type { CalendarDate } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useLibrary, useToday } from '@/runtime/hooks';

import { CalendarItemRow } from './CalendarItemRow';
import { DayOffSheet } from './DayOffSheet';

/** An imported library can have hundreds of books finished on one date. */
const PAGE_SIZE = 20;

export function DayAgenda({
  date,
  items,
}: {
  date: CalendarDate;
  items: CalendarItem[];
}): ReactNode {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const today = useToday();
  const dayOffSheet = useSheet();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const allPlannedBooks = listPlannedBooks(
    useLibrary((data) => data),
    today,
  );
  const plannedBooks = allPlannedBooks.filter(
    ({ status: { schedule } }) =>
      date >= today &&
      (schedule.excludedDates.includes(date) ||
        (schedule.startDate <= date && date <= schedule.endDate)),
  );
  const total = sumMilestones(
    items.filter((item) => item.kind === 'milestone'),
    (item) => getDueAmount(item, today),
  );

  return (
    <Section
      title={format.formatDate(date, 'long')}
      action={total?.amount ? { label: format.formatAmount(total.amount, total.unit) } : undefined}
    >
      <ListGroup>
        {items.slice(0, shownCount).map((item, index) => (
          <CalendarItemRow key={`${getItemKey(item)}-${index}`} item={item} />
        ))}
        {items.length === 0 && (
          <ListRow
            icon={Coffee}
            tone="neutral"
            title={t(plannedBooks.length > 0 ? 'dayOff.off' : 'empty.title')}
            subtitle={allPlannedBooks.length === 0 ? t('empty.message') : undefined}
          />
        )}
      </ListGroup>
      {items.length > shownCount && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {plannedBooks.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon={CalendarOff}
          label={t('dayOff.action')}
          onPress={dayOffSheet.open}
        />
      )}
      <DayOffSheet {...dayOffSheet.control} date={date} plannedBooks={plannedBooks} />
    </Section>
  );
}
