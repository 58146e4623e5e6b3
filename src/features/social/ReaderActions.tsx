/** The buttons at the end of a row in each list of readers. */
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useConfirm } from '@/components';
import { useReaderName } from '@/features/common/useReaderName';
import { useApi } from '@/runtime/hooks';

import { FollowButton } from './FollowButton';
import type { ListedReader } from './queries';
import { useSocialMutation } from './useSocialMutation';

interface ActionsProps {
  reader: ListedReader;
}

function useRemoveFollower(userId: string, message: string) {
  const api = useApi();
  return useSocialMutation(() => api.delete('/api/v1/followers/{userId}', { path: { userId } }), {
    message,
  });
}

export function FollowActions({ reader }: ActionsProps): ReactNode {
  return <FollowButton isCompact reader={reader} followState={reader.followState} />;
}

export function FollowerActions({ reader }: ActionsProps): ReactNode {
  const { t } = useTranslation(['social', 'common']);
  const confirm = useConfirm();
  const name = useReaderName(reader);
  const remove = useRemoveFollower(reader.id, t('lists.removed'));
  const label = t('common:actions.remove');

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('lists.removeTitle', { name }), message: t('lists.removeMessage') };
    if (await confirm({ ...question, confirmLabel: label, isDestructive: true })) {
      remove.mutate();
    }
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      isPending={remove.isPending}
      onPress={confirmRemoval}
    />
  );
}

export function RequestActions({ reader }: ActionsProps): ReactNode {
  const { t } = useTranslation('social');
  const api = useApi();
  const name = useReaderName(reader);
  const decline = useRemoveFollower(reader.id, t('lists.declined'));
  const approve = useSocialMutation(
    () => api.put('/api/v1/followers/{userId}', { path: { userId: reader.id } }),
    { message: t('lists.approved', { name }) },
  );
  return (
    <>
      <IconButton
        icon={X}
        label={t('lists.decline', { name })}
        isPending={decline.isPending}
        onPress={() => decline.mutate()}
      />
      <IconButton
        icon={Check}
        variant="primary"
        label={t('lists.approve', { name })}
        isPending={approve.isPending}
        onPress={() => approve.mutate()}
      />
    </>
  );
}

export function BlockedActions({ reader }: ActionsProps): ReactNode {
  const { t } = useTranslation('social');
  const api = useApi();
  const name = useReaderName(reader);
  const unblock = useSocialMutation(
    () => api.delete('/api/v1/blocks/{userId}', { path: { userId: reader.id } }),
    { message: t('block.unblocked', { name }) },
  );
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('block.unblock')}
      isPending={unblock.isPending}
      onPress={() => unblock.mutate()}
    />
  );
}
