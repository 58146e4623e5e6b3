import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type MenuItem, MenuSheet } from '@/components';
import { useSheet } from '@/features/common/useSheet';
import { useApi } from '@/runtime/hooks';

import type { Club, ClubRead } from './clubQueries';
import { useClubMutation } from './useClubMutation';

export function ReadMenu({ club, read }: { club: Club; read: ClubRead }): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const api = useApi();
  const menu = useSheet();
  const path = { clubId: club.id, readId: read.id };
  const unfollow = useClubMutation(
    () => api.delete('/api/v1/clubs/{clubId}/reads/{readId}/opt-in', { path }),
    { message: t('reads.unfollowed') },
  );

  const items: MenuItem[] = [];
  if (club.role === 'admin') {
    items.push({
      label: t('readEditor.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('ClubReadEditor', path),
    });
  }
  if (read.ownBookId !== null) {
    items.push({
      label: t('reads.unfollow'),
      description: t('reads.unfollowHint'),
      icon: BellOff,
      onPress: () => unfollow.mutate(),
    });
  }
  return (
    items.length > 0 && (
      <>
        <IconButton
          icon={Ellipsis}
          variant="quiet"
          label={t('reads.options', { title: read.book.title })}
          isPending={unfollow.isPending}
          onPress={menu.open}
        />
        <MenuSheet {...menu.control} title={read.book.title} items={items} />
      </>
    )
  );
}
