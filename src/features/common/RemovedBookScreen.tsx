import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './MessageScreen';

/** Replaces a screen whose book was removed, on this device or another. */
export function RemovedBookScreen(): ReactNode {
  const { t } = useTranslation();
  return <MessageScreen icon={BookX} tone="neutral" title={t('errors.bookRemoved')} />;
}
