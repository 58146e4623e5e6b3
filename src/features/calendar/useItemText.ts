import { useTranslation } from 'react-i18next';

import type { CalendarItem } from '@/domain/calendar/items';
import { getLocalTime } from '@/domain/dates';
import { useFormat } from '@/i18n/format';

/** Words a calendar item, for its row and for the exported calendar. */
export function useItemText(): (item: CalendarItem) => { title: string; description: string } {
  const { t } = useTranslation('calendar');
  const format = useFormat();

  return (item) => {
    if (item.kind === 'club') {
      const { clubDate } = item;
      const detail =
        clubDate.kind === 'event'
          ? format.formatTime(getLocalTime(new Date(clubDate.startsAt)))
          : t(`clubDates.${clubDate.kind}`);
      return { title: clubDate.title, description: `${clubDate.clubName} · ${detail}` };
    }
    const description =
      item.kind === 'milestone'
        ? t('readTo', {
            position: format.formatPosition(item.milestone.targetValue, item.milestone.unit),
          })
        : t(`bookDates.${item.kind}`);
    return { title: item.book.title, description };
  };
}
