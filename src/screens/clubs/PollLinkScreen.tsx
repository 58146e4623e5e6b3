import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { refreshClubs } from '@/features/clubs/clubQueries';
import { MessageScreen } from '@/features/common/MessageScreen';
import { PendingScreen } from '@/features/common/PendingScreen';
import { PollSkeleton } from '@/features/polls/PollSkeleton';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { useAccount } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

/** Exchanges a link's token for access to its poll, then shows the poll. */
export function PollLinkScreen({ route, navigation }: ScreenProps<'PollLink'>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation('polls');
  const { api, queryClient } = useAccount();
  const query = useQuery({
    queryKey: ['pollLink', token],
    queryFn: () => api.post('/api/v1/poll-links/{token}', { path: { token } }),
    // The link can be revoked between visits, so its answer is never reused.
    gcTime: 0,
  });

  const pollId = query.data?.id;
  useEffect(() => {
    if (pollId) {
      void refreshClubs(queryClient);
      navigation.replace('Poll', { pollId });
    }
  }, [navigation, queryClient, pollId]);

  if (!hasErrorCode(query.error, 'members_only')) {
    return (
      <PendingScreen query={query} skeleton={<PollSkeleton />} notFoundState={<NotSharedState />} />
    );
  }
  return (
    <MessageScreen
      icon={Users}
      tone="info"
      title={t('link.membersOnlyTitle')}
      message={t('link.membersOnlyMessage')}
    />
  );
}
