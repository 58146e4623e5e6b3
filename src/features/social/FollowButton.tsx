import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '@/components';
import { useReaderName } from '@/features/common/useReaderName';
import { useAccount } from '@/runtime/hooks';

import type { ListedReader, Reader } from './queries';
import { pushIfDirty } from './syncState';
import { useNamePrompt } from './useNamePrompt';
import { useSocialMutation } from './useSocialMutation';

interface FollowButtonProps {
  reader: Reader;
  followState: ListedReader['followState'];
  needsApproval?: boolean;
  /** The link that led to a private profile. */
  token?: string;
  isCompact?: boolean;
}

export function FollowButton(props: FollowButtonProps): ReactNode {
  const { reader, followState, needsApproval, token, isCompact } = props;
  const { t } = useTranslation('social');
  const account = useAccount();
  const confirm = useConfirm();
  const { requireName, nameSheet } = useNamePrompt();
  const name = useReaderName(reader);
  const path = { userId: reader.id };

  async function sendFollowRequest() {
    await pushIfDirty(account, 'profile', account.userId);
    return account.api.put('/api/v1/following/{userId}', { path, body: { token } });
  }

  const follow = useSocialMutation(sendFollowRequest, {
    message: (result) =>
      result.followState === 'following'
        ? t('follow.nowFollowing', { name })
        : t('follow.requestSent'),
  });
  const unfollow = useSocialMutation(() =>
    account.api.delete('/api/v1/following/{userId}', { path }),
  );

  async function confirmUnfollow(): Promise<void> {
    const action = followState === 'following' ? 'unfollow' : 'withdraw';
    const isConfirmed = await confirm({
      title: t(`follow.${action}Title`, { name }),
      message: t(`follow.${action}Message`, { name }),
      confirmLabel: t(`follow.${action}`),
      isDestructive: true,
    });
    if (isConfirmed) {
      unfollow.mutate();
    }
  }

  if (followState !== 'none') {
    return (
      <Button
        variant="secondary"
        isCompact={isCompact}
        label={t(`follow.${followState}`)}
        isPending={unfollow.isPending}
        onPress={confirmUnfollow}
      />
    );
  }
  return (
    <>
      <Button
        variant={isCompact ? 'tonal' : 'primary'}
        isCompact={isCompact}
        label={t(needsApproval ? 'follow.ask' : 'follow.none')}
        isPending={follow.isPending}
        onPress={() => requireName(follow.mutate)}
      />
      {nameSheet}
    </>
  );
}
