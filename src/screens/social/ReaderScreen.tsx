import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useReaderProfile } from '@/features/social/queries';
import { ReaderPage } from '@/features/social/ReaderPage';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactNode {
  const { t } = useTranslation('social');
  const query = useReaderProfile({ userId: route.params.userId });
  const hiddenState = (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title={t('reader.hiddenTitle')}
      message={t('reader.hiddenMessage')}
    />
  );
  return <ReaderPage query={query} notFoundState={hiddenState} />;
}
