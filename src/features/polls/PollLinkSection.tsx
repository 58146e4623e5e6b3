import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '@/components';
import { useClubMutation } from '@/features/clubs/useClubMutation';
import { ShareLinkPanel } from '@/features/sharing/ShareLinkPanel';
import { useLinkUrl } from '@/features/sharing/useLinkUrl';
import { useApi } from '@/runtime/hooks';

import type { Poll } from './pollQueries';

export function PollLinkSection({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation('polls');
  const api = useApi();
  const getLinkUrl = useLinkUrl();
  const path = { pollId: poll.id };
  const create = useClubMutation(() => api.post('/api/v1/polls/{pollId}/link', { path }));
  const revoke = useClubMutation(() => api.delete('/api/v1/polls/{pollId}/link', { path }), {
    message: t('link.revoked'),
  });
  return (
    <Section title={t('link.title')}>
      <Text color="textMuted">{t(poll.club ? 'link.clubHint' : 'link.standaloneHint')}</Text>
      <ShareLinkPanel
        url={poll.shareToken && getLinkUrl('poll', poll.shareToken)}
        title={poll.question}
        isPending={create.isPending || revoke.isPending}
        onCreate={() => create.mutate()}
        onRevoke={() => revoke.mutate()}
      />
    </Section>
  );
}
