import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { useNamePrompt } from '@/features/social/useNamePrompt';
import { useAccount, useLibrary } from '@/runtime/hooks';

import { createProfileLink } from './linkRequests';
import { OnlineLinkPanel } from './OnlineLinkPanel';
import { useLinkMutation } from './useLinks';

export function ProfileLinkCard(): ReactNode {
  const { t } = useTranslation('social');
  const account = useAccount();
  const name = useLibrary(({ profile }) => profile.displayName);
  const { requireName, nameSheet } = useNamePrompt();
  const create = useLinkMutation(() => createProfileLink(account));
  return (
    <Card>
      <Text variant="small" color="textMuted">
        {t('privacy.linkExplanation')}
      </Text>
      <OnlineLinkPanel
        kind="profile"
        targetId={account.userId}
        title={t('privacy.linkShareTitle', { name })}
        isCreating={create.isPending}
        onCreate={() => requireName(create.mutate)}
      />
      {nameSheet}
    </Card>
  );
}
