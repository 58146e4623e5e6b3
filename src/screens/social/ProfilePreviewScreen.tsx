import { useQueryClient } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  BackHeader,
  Banner,
  HeaderStack,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '@/components';
import { QueryError } from '@/features/common/QueryView';
import { ProfileSkeleton } from '@/features/social/ProfileHeader';
import { ProfileView } from '@/features/social/ProfileView';
import { type Audience, SOCIAL_KEY, useReaderProfile } from '@/features/social/queries';
import { useAccount } from '@/runtime/hooks';

const AUDIENCES = ['followers', 'public'] as const;

export function ProfilePreviewScreen(): ReactNode {
  const { t } = useTranslation('social');
  const { userId, sync } = useAccount();
  const queryClient = useQueryClient();
  const [audience, setAudience] = useState<Audience>('followers');
  const query = useReaderProfile({ userId, audience });
  const { lastSyncedAt, pendingCount } = useStore(sync.status);

  // Each sync can change what others see.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [SOCIAL_KEY, 'reader', userId] });
  }, [queryClient, userId, lastSyncedAt]);

  const header = (
    <HeaderStack>
      <BackHeader title={t('reader.previewTitle')} />
      <SegmentedControl
        options={AUDIENCES.map((value) => ({ value, label: t(`reader.audiences.${value}`) }))}
        value={audience}
        onChange={setAudience}
      />
      {pendingCount > 0 && query.isSuccess && (
        <Banner tone="warning" icon={Clock} message={t('reader.previewPending')} />
      )}
    </HeaderStack>
  );
  return (
    <Screen header={header}>
      {query.isSuccess ? (
        <ProfileView profile={query.data} audience={audience} />
      ) : (
        <ScrollContent>
          {query.isError ? <QueryError query={query} /> : <ProfileSkeleton />}
        </ScrollContent>
      )}
    </Screen>
  );
}
