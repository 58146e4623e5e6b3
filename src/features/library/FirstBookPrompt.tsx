import { useNavigation } from '@react-navigation/native';
import BookPlus from 'lucide-react-native/icons/book-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, SkeletonList } from '@/components';
import { useAccount } from '@/runtime/hooks';

/** The state of an empty library. A new device shows a skeleton until its first sync ends. */
export function FirstBookPrompt(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isFirstSync = useStore(
    useAccount().sync.status,
    ({ phase, lastSyncedAt }) => phase === 'syncing' && lastSyncedAt === null,
  );
  if (isFirstSync) {
    return <SkeletonList />;
  }
  return (
    <EmptyState icon={BookPlus} title={t('firstBook.title')} message={t('firstBook.message')}>
      <Button
        icon={Search}
        label={t('firstBook.catalog')}
        onPress={() => navigation.navigate('AddBook')}
      />
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('firstBook.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
