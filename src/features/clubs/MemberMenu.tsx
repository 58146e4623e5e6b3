import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet, type SheetControl, useConfirm } from '@/components';
import { useReaderName } from '@/features/common/useReaderName';
import { useBlockItem } from '@/features/social/useBlockItem';
import { useAccount, useApi } from '@/runtime/hooks';

import { type Club, type ClubMember, refreshClubs } from './clubQueries';
import { useClubMutation } from './useClubMutation';

function useAdminItems(clubId: string, member: ClubMember): MenuItem[] {
  const { t } = useTranslation('clubs');
  const api = useApi();
  const confirm = useConfirm();
  const name = useReaderName(member.reader);
  const path = { clubId, userId: member.reader.id };

  const setRole = useClubMutation(
    (role: ClubMember['role']) =>
      api.put('/api/v1/clubs/{clubId}/members/{userId}', { path, body: { role } }),
    { message: t('members.roleChanged') },
  );
  const remove = useClubMutation(
    () => api.delete('/api/v1/clubs/{clubId}/members/{userId}', { path }),
    { message: t('members.removed') },
  );

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      remove.mutate();
    }
  }

  return [
    member.role === 'admin'
      ? { label: t('members.demote'), icon: ShieldOff, onPress: () => setRole.mutate('member') }
      : {
          label: t('members.promote'),
          description: t('members.promoteHint'),
          icon: Shield,
          onPress: () => setRole.mutate('admin'),
        },
    { label: t('members.remove'), icon: UserX, tone: 'error', onPress: confirmRemove },
  ];
}

export function MemberMenu(props: SheetControl & { club: Club; member: ClubMember }): ReactNode {
  const { club, member, ...sheet } = props;
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const { queryClient } = useAccount();
  const adminItems = useAdminItems(club.id, member);
  const blockItem = useBlockItem(member.reader, () => void refreshClubs(queryClient));
  const profileItem: MenuItem = {
    label: t('members.profile'),
    icon: UserRound,
    onPress: () => navigation.navigate('Reader', { userId: member.reader.id }),
  };
  const items = [
    ...(member.isProfileVisible ? [profileItem] : []),
    ...(club.role === 'admin' ? adminItems : []),
    blockItem,
  ];
  return <MenuSheet {...sheet} title={useReaderName(member.reader)} items={items} />;
}
