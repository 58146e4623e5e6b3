import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { ScrollContent } from '@/components';
import { useRefreshState } from '@/features/common/useRefreshState';
import { useAccount } from '@/runtime/hooks';

import { refreshClubs } from './clubQueries';

/** Scrolling content that pulls to refresh the clubs and polls on screen. */
export function RefreshableContent({ children }: { children: ReactNode }): ReactNode {
  const { queryClient } = useAccount();
  const refreshState = useRefreshState(() => refreshClubs(queryClient));
  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshState} />}>{children}</ScrollContent>
  );
}
