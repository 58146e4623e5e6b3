import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

/** The state of a screen whose link was revoked or never existed. */
export function NotSharedState(): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <EmptyState
      icon={Unlink}
      tone="neutral"
      title={t('notShared.title')}
      message={t('notShared.message')}
    />
  );
}
