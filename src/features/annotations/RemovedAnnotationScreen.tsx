import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, Screen, ScrollContent } from '@/components';

/** Replaces a screen whose annotation was deleted, on this device or another. */
export function RemovedAnnotationScreen(): ReactNode {
  const { t } = useTranslation('annotations');
  return (
    <Screen header={<BackHeader />}>
      <ScrollContent>
        <EmptyState icon={Quote} tone="neutral" title={t('removed')} />
      </ScrollContent>
    </Screen>
  );
}
