import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/features/common/MessageScreen';

/** Replaces a screen whose annotation was deleted, on this device or another. */
export function RemovedAnnotationScreen(): ReactNode {
  const { t } = useTranslation('annotations');
  return <MessageScreen icon={Quote} tone="neutral" title={t('removed')} />;
}
