import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { IconButton, type MenuItem, MenuSheet, useConfirm } from '@/components';
import { useSheet } from '@/features/common/useSheet';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { useAccount } from '@/runtime/hooks';

import type { Club } from './clubQueries';
import { useClubMutation } from './useClubMutation';

interface ClubMenuProps {
  club: Club;
  /** Called when the last admin tries to leave. */
  onLastAdminError(): void;
}

export function ClubMenu({ club, onLastAdminError }: ClubMenuProps): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const navigation = useNavigation();
  const { api, userId } = useAccount();
  const confirm = useConfirm();
  const menu = useSheet();
  const reportSheet = useSheet();
  const { id: clubId, name } = club;

  const leave = useClubMutation(
    () => api.delete('/api/v1/clubs/{clubId}/members/{userId}', { path: { clubId, userId } }),
    { message: t('menu.left'), onSuccess: navigation.goBack },
  );
  const remove = useClubMutation(() => api.delete('/api/v1/clubs/{clubId}', { path: { clubId } }), {
    message: t('menu.deleted'),
    onSuccess: navigation.goBack,
  });

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('menu.leaveTitle', { name }),
      message: t('menu.leaveMessage'),
      confirmLabel: t('menu.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      leave.mutate(undefined, {
        onError: (error) => hasErrorCode(error, 'last_admin') && onLastAdminError(),
      });
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('menu.deleteTitle', { name }),
      message: t('menu.deleteMessage'),
      confirmLabel: t('menu.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      remove.mutate();
    }
  }

  const leaveItem: MenuItem = { label: t('menu.leave'), icon: LogOut, onPress: confirmLeave };
  const items: MenuItem[] =
    club.role === 'admin'
      ? [
          {
            label: t('editor.editTitle'),
            icon: Pencil,
            onPress: () => navigation.navigate('ClubEditor', { clubId }),
          },
          {
            label: t('members.removedList'),
            icon: UserX,
            onPress: () => navigation.navigate('RemovedMembers', { clubId }),
          },
          ...(club.memberCount > 1 ? [leaveItem] : []),
          { label: t('menu.delete'), icon: Trash, tone: 'error', onPress: confirmDelete },
        ]
      : [{ label: t('menu.report'), icon: Flag, onPress: reportSheet.open }, leaveItem];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        isPending={leave.isPending || remove.isPending}
        onPress={menu.open}
      />
      <MenuSheet {...menu.control} title={name} items={items} />
      <ReportSheet {...reportSheet.control} targetType="club" targetId={clubId} />
    </>
  );
}
