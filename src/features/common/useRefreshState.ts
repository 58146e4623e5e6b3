import { useState } from 'react';

/** The props of a `RefreshControl` or a list. Its spinner shows until `refetch` resolves. */
export function useRefreshState(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): Promise<void>;
} {
  const [isRefreshing, setRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    },
  };
}
