import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { PagedQuery } from '@/api/usePagedQuery';
import { ListContent } from '@/components';

import { QueryError } from './QueryView';
import { useRefreshState } from './useRefreshState';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** An online list that pages, pulls to refresh, and has loading, empty and error states. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const { query, skeleton, empty, ...list } = props;
  const refreshState = useRefreshState(query.refetch);
  const hasFailed = query.isError && !query.isFetchNextPageError;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  return (
    <ListContent
      data={hasFailed ? [] : (query.data ?? [])}
      {...refreshState}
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
