import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type MenuItem, MenuSheet, useConfirm } from '@/components';
import { refreshClubs } from '@/features/clubs/clubQueries';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { useSheet } from '@/features/common/useSheet';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { useBlockItem } from '@/features/social/useBlockItem';
import { useAccount } from '@/runtime/hooks';

import type { Poll } from './pollQueries';

export function PollMenu({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation(['polls', 'common']);
  const navigation = useNavigation();
  const { api, queryClient, userId } = useAccount();
  const confirm = useConfirm();
  const menu = useSheet();
  const reportSheet = useSheet();
  const path = { pollId: poll.id };
  const mutations = {
    close: useClubMutation(() => api.post('/api/v1/polls/{pollId}/close', { path }), {
      message: t('menu.closed'),
    }),
    delete: useClubMutation(() => api.delete('/api/v1/polls/{pollId}', { path }), {
      message: t('menu.deleted'),
      onSuccess: navigation.goBack,
    }),
  };

  async function confirmAction(action: keyof typeof mutations): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`menu.${action}Title`),
      message: t(`menu.${action}Message`),
      confirmLabel: t(`menu.${action}`),
      isDestructive: action === 'delete',
    });
    if (isConfirmed) {
      mutations[action].mutate();
    }
  }

  const blockItem = useBlockItem(poll.author, () => {
    navigation.goBack();
    void refreshClubs(queryClient);
  });
  const items: MenuItem[] = poll.canManage
    ? [
        {
          label: t('menu.delete'),
          icon: Trash,
          tone: 'error',
          onPress: () => confirmAction('delete'),
        },
      ]
    : [{ label: t('menu.report'), icon: Flag, onPress: reportSheet.open }];
  if (poll.canManage && !poll.isClosed) {
    items.unshift({ label: t('menu.close'), icon: Lock, onPress: () => confirmAction('close') });
  }
  if (poll.author.id !== userId) {
    items.push(blockItem);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        isPending={mutations.close.isPending || mutations.delete.isPending}
        onPress={menu.open}
      />
      <MenuSheet {...menu.control} items={items} />
      <ReportSheet {...reportSheet.control} targetType="poll" targetId={poll.id} />
    </>
  );
}
