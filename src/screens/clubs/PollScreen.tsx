import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Screen } from '@/components';
import { RefreshableContent } from '@/features/clubs/RefreshableContent';
import { QueryView } from '@/features/common/QueryView';
import { PollCard } from '@/features/polls/PollCard';
import { PollLinkSection } from '@/features/polls/PollLinkSection';
import { PollMenu } from '@/features/polls/PollMenu';
import { usePoll } from '@/features/polls/pollQueries';
import { PollSkeleton } from '@/features/polls/PollSkeleton';
import type { ScreenProps } from '@/screens/ScreenProps';

export function PollScreen({ route }: ScreenProps<'Poll'>): ReactNode {
  const { t } = useTranslation('polls');
  const query = usePoll(route.params.pollId);
  const menu = query.isSuccess && <PollMenu poll={query.data} />;
  return (
    <Screen header={<BackHeader title={t('title')} actions={menu} />}>
      <RefreshableContent>
        <QueryView query={query} skeleton={<PollSkeleton />}>
          {(poll) => (
            <>
              <PollCard poll={poll} showsAudience />
              {poll.canManage && <PollLinkSection poll={poll} />}
            </>
          )}
        </QueryView>
      </RefreshableContent>
    </Screen>
  );
}
