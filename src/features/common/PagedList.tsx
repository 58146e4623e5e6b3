import type { FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import type { PagedQuery } from '@/api/usePagedQuery';
import { ListContent } from '@/components';

import { QueryError } from './QueryView';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** An online list that pages, pulls to refresh, and has loading, empty and error states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const { query, skeleton, empty, ...list } = props;
  const [isRefreshing, setRefreshing] = useState(false);
  const hasFailed = query.isError && !query.isFetchNextPageError;

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  return (
    <ListContent
      data={hasFailed ? [] : (query.data ?? [])}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.8}
      ListEmptyComponent={<>{query.isSuccess && empty}</>}
      ListFooterComponent={
        <>
          {query.isError && <QueryError query={query} />}
          {(query.isPending || query.isFetchingNextPage) && skeleton}
        </>
      }
      {...list}
    />
  );
}
