import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Screen, ScrollContent } from '@/components';
import { AlertPreferences } from '@/features/alerts/AlertPreferences';
import { UpcomingAlerts, useDateAlerts } from '@/features/alerts/UpcomingAlerts';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation('alerts');
  const alerts = useDateAlerts();
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScrollContent>
        <AlertPreferences hasAlerts={alerts.length > 0} />
        <UpcomingAlerts alerts={alerts} />
      </ScrollContent>
    </Screen>
  );
}
