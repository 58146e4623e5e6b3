import { useTranslation } from 'react-i18next';

import type { ReadDates } from '@/domain/clubs/reads';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

import type { ClubSummary } from './clubQueries';

interface ClubText {
  /** "Public club · 12 members" */
  formatCaption(club: ClubSummary): string;
  /** "30 Dec to 24 Jan", with the year when the read ends in another one. */
  formatDates(read: ReadDates): string;
}

export function useClubText(): ClubText {
  const { t } = useTranslation('clubs');
  const format = useFormat();
  const year = useToday().slice(0, 4);
  return {
    formatCaption: ({ isPublic, memberCount }) =>
      `${t(isPublic ? 'public' : 'private')} · ${t('memberCount', { count: memberCount })}`,
    formatDates: ({ startDate, endDate }) =>
      t('dateRange', {
        start: format.formatDate(startDate, 'dayMonth'),
        end: format.formatDate(endDate, endDate.startsWith(year) ? 'dayMonth' : 'withYear'),
      }),
  };
}
