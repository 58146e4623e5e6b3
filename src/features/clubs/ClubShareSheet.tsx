import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Sheet, type SheetControl, Text } from '@/components';
import { ShareLinkPanel } from '@/features/sharing/ShareLinkPanel';
import { useLinkUrl } from '@/features/sharing/useLinkUrl';
import { useApi } from '@/runtime/hooks';

import type { Club } from './clubQueries';
import { useClubMutation } from './useClubMutation';

export function ClubShareSheet({ club, ...sheet }: SheetControl & { club: Club }): ReactNode {
  const { t } = useTranslation('clubs');
  const api = useApi();
  const getLinkUrl = useLinkUrl();
  const path = { clubId: club.id };
  const create = useClubMutation(() => api.post('/api/v1/clubs/{clubId}/invite', { path }));
  const revoke = useClubMutation(() => api.delete('/api/v1/clubs/{clubId}/invite', { path }), {
    message: t('share.revoked'),
  });
  // A public club needs no invite, but one from its private days stays revocable.
  const hasInviteSection = club.role === 'admin' && (!club.isPublic || club.inviteToken !== null);

  return (
    <Sheet {...sheet} title={t('share.title')}>
      {club.isPublic && (
        <Section title={t('share.publicPage')}>
          <Text color="textMuted">{t('share.publicHint')}</Text>
          <ShareLinkPanel url={getLinkUrl('club', club.slug)} title={club.name} />
        </Section>
      )}
      {hasInviteSection && (
        <Section title={t('share.invite')}>
          <Text color="textMuted">{t('share.inviteHint')}</Text>
          <ShareLinkPanel
            url={club.inviteToken && getLinkUrl('invite', club.inviteToken)}
            title={club.name}
            isPending={create.isPending || revoke.isPending}
            onCreate={() => create.mutate()}
            onRevoke={() => revoke.mutate()}
          />
        </Section>
      )}
    </Sheet>
  );
}
