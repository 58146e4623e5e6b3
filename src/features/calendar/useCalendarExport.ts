import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { serializeCalendar } from '@/domain/calendar/icalendar';
import type { CalendarItem } from '@/domain/calendar/items';
import type { CalendarDate } from '@/domain/records';
import { useErrorToast } from '@/features/common/useErrorMessage';
import { useServices, useToday } from '@/runtime/hooks';

import { useItemText } from './useItemText';

function isOpen(item: CalendarItem): boolean {
  return item.kind === 'club' || (item.kind === 'milestone' && item.milestone.state === 'due');
}

/** Shares the undone milestones and the club dates from today on as an iCalendar file. */
export function useCalendarExport(
  itemsByDate: ReadonlyMap<CalendarDate, CalendarItem[]>,
): () => Promise<void> {
  const { t } = useTranslation('calendar');
  const { clock, shareSheet } = useServices();
  const today = useToday();
  const getItemText = useItemText();
  const showToast = useToast();
  const showError = useErrorToast();

  return async () => {
    const items = [...itemsByDate.values()]
      .flat()
      .filter((item) => item.date >= today && isOpen(item));
    if (items.length === 0) {
      showToast({ message: t('export.empty') });
      return;
    }
    const getSummary = (item: CalendarItem) => t('export.summary', getItemText(item));
    const text = serializeCalendar(items, getSummary, clock.getNow().toISOString());
    await shareSheet
      .shareTextFile({ name: 'pacemark-schedule.ics', mimeType: 'text/calendar', text })
      .catch(showError);
  };
}
