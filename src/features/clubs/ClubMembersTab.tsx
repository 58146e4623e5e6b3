import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/api/usePagedQuery';
import {
  Badge,
  ListItemFrame,
  ListRow,
  type MenuItem,
  MenuSheet,
  type SheetControl,
  SkeletonList,
  useConfirm,
} from '@/components';
import { getLocalDate } from '@/domain/dates';
import { PagedList } from '@/features/common/PagedList';
import { UserAvatar } from '@/features/common/UserAvatar';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useAccount, useApi } from '@/runtime/hooks';

import { type Club, type ClubMember, CLUBS_KEY } from './clubQueries';
import { useClubMutation } from './useClubMutation';

function MemberMenu(props: SheetControl & { clubId: string; member: ClubMember }): ReactNode {
  const { clubId, member, ...sheet } = props;
  const { t } = useTranslation(['clubs', 'common']);
  const navigation = useNavigation();
  const api = useApi();
  const confirm = useConfirm();
  const name = member.reader.displayName || t('common:unnamedReader');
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

  const items: MenuItem[] = [
    {
      label: t('members.profile'),
      icon: UserRound,
      onPress: () => navigation.navigate('Reader', { userId: path.userId }),
    },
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
  return <MenuSheet {...sheet} title={name} items={items} />;
}

export function ClubMembersTab({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const { api, userId } = useAccount();
  const menu = useSheet();
  const [selectedMember, setSelectedMember] = useState<ClubMember | null>(null);
  const query = usePagedQuery([CLUBS_KEY, club.id, 'members'], (cursor) =>
    api.get('/api/v1/clubs/{clubId}/members', { path: { clubId: club.id }, query: { cursor } }),
  );

  function openMember(member: ClubMember): void {
    if (club.role === 'admin') {
      setSelectedMember(member);
      menu.open();
    } else {
      navigation.navigate('Reader', { userId: member.reader.id });
    }
  }

  function renderMember(member: ClubMember): ReactNode {
    const name = member.reader.displayName || t('common:unnamedReader');
    const date = format.formatDate(getLocalDate(new Date(member.joinedAt)), 'withYear');
    const isSelf = member.reader.id === userId;
    return (
      <ListRow
        title={isSelf ? t('members.you', { name }) : name}
        subtitle={t('members.joined', { date })}
        leading={<UserAvatar user={member.reader} />}
        trailing={member.role === 'admin' ? <Badge tone="accent" label={t('admin')} /> : undefined}
        onPress={isSelf ? undefined : () => openMember(member)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={(member) => member.reader.id}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} count={query.data?.length ?? 0}>
            {renderMember(item)}
          </ListItemFrame>
        )}
        skeleton={<SkeletonList leading="avatar" />}
        empty={null}
      />
      {selectedMember && <MemberMenu {...menu.control} clubId={club.id} member={selectedMember} />}
    </>
  );
}
