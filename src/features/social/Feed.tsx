import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';
import { PagedList } from '@/features/common/PagedList';

import { CardListSkeleton } from './CardListSkeleton';
import { FeedCard } from './FeedCard';
import { FollowRequestsRow } from './FollowSummary';
import { useFeed, useFollowSummary } from './queries';
import { useBookOpener } from './useBookOpener';

export function Feed(): ReactNode {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const feed = useFeed();
  const summary = useFollowSummary();
  const { openBook, bookSheet } = useBookOpener();
  const refetchAll: typeof feed.refetch = (options) => {
    void summary.refetch();
    return feed.refetch(options);
  };
  return (
    <>
      <PagedList
        query={{ ...feed, refetch: refetchAll }}
        keyExtractor={(event) => event.id}
        getItemType={(event) => event.kind}
        ListHeaderComponent={summary.data?.requests ? <FollowRequestsRow /> : null}
        renderItem={({ item }) => <FeedCard event={item} onPressBook={() => openBook(item.book)} />}
        skeleton={<CardListSkeleton />}
        empty={
          <EmptyState icon={Users} title={t('feed.emptyTitle')} message={t('feed.emptyMessage')}>
            <Button label={t('search.title')} onPress={() => navigation.navigate('FindReaders')} />
          </EmptyState>
        }
      />
      {bookSheet}
    </>
  );
}
