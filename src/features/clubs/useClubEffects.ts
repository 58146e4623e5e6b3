import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useServices } from '@/runtime/hooks';

import { refreshClubs } from './clubQueries';
import { useClubSchedule } from './useClubSchedule';

function useScheduleRefresh(): void {
  const { sync } = useAccount();
  const { refetch } = useClubSchedule();
  useEffect(
    () =>
      sync.status.subscribe((status, previous) => {
        if (status.lastSyncedAt !== previous.lastSyncedAt) {
          void refetch();
        }
      }),
    [sync, refetch],
  );
}

function useClubPushes(): void {
  const { t } = useTranslation('clubs');
  const { pushGateway, notifications } = useServices();
  const { queryClient } = useAccount();
  useEffect(
    () =>
      pushGateway.onMessage((message) => {
        if (message.type === 'sync') {
          return;
        }
        void refreshClubs(queryClient);
        if (message.type !== 'clubDates') {
          const { type, clubId, clubName, title, pollId } = message;
          void notifications.display({
            title: clubName,
            body: t(`notifications.${type}`, { title }),
            path: pollId ? `polls/${pollId}` : `clubs/${clubId}?tab=calendar`,
          });
        }
      }),
    [pushGateway, notifications, queryClient, t],
  );
}

/** Keeps the stored club dates current, and announces new polls and events. */
export function useClubEffects(): void {
  useScheduleRefresh();
  useClubPushes();
}
