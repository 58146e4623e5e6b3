import Unlink from 'lucide-react-native/icons/unlink';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import {
  BackHeader,
  Card,
  Column,
  EmptyState,
  Row,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { QueryError } from '@/features/common/QueryView';
import { useAccount } from '@/runtime/hooks';
import { radii, sizes } from '@/theme';

import { refreshClubs } from './clubQueries';

type Query = ComponentProps<typeof QueryError>['query'];

export function CardSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index}>
          <Row gap="lg">
            <SkeletonBlock width={64} height={96} />
            <Column fill gap="md">
              <SkeletonBlock width="40%" height={11} />
              <SkeletonBlock width="80%" height={20} />
              <SkeletonBlock width="55%" />
            </Column>
          </Row>
          <SkeletonBlock height={sizes.touchTarget} radius={radii.full} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** Stands in for a screen whose query is loading or has failed. */
export function PendingScreen({ query, title }: { query: Query; title?: string }): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />}>
      <ScrollContent>{query.error ? <QueryError query={query} /> : <CardSkeleton />}</ScrollContent>
    </Screen>
  );
}

/** Like `PendingScreen`, for a link that may have been revoked. */
export function PendingLinkScreen({ query }: { query: Query }): ReactNode {
  const { t } = useTranslation('clubs');
  if (!hasErrorCode(query.error, 'not_found')) {
    return <PendingScreen query={query} />;
  }
  return (
    <Screen header={<BackHeader />}>
      <ScrollContent>
        <EmptyState
          icon={Unlink}
          tone="neutral"
          title={t('deadLink.title')}
          message={t('deadLink.message')}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Scrolling content that pulls to refresh the clubs and polls on screen. */
export function RefreshableContent({ children }: { children: ReactNode }): ReactNode {
  const { queryClient } = useAccount();
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await refreshClubs(queryClient);
    setRefreshing(false);
  }

  return (
    <ScrollContent
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
    >
      {children}
    </ScrollContent>
  );
}
