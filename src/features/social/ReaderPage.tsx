import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BackHeader, Screen, ScrollContent } from '@/components';
import { useAccount } from '@/runtime/hooks';

import { ProfileSkeleton } from './ProfileHeader';
import { ProfileView } from './ProfileView';
import type { ReaderProfile } from './queries';
import { ReportMenu } from './ReportMenu';

interface ReaderPageProps {
  query: UseQueryResult<ReaderProfile>;
  errorState: ReactNode;
  token?: string;
}

/** A profile, whether it was reached by its id or by its link. */
export function ReaderPage({ query, errorState, token }: ReaderPageProps): ReactNode {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const reader = query.data?.reader;
  const menu = reader && reader.id !== userId && (
    <ReportMenu reader={reader} onBlocked={navigation.goBack} />
  );
  return (
    <Screen header={<BackHeader actions={menu} />}>
      {query.isSuccess ? (
        <ProfileView profile={query.data} token={token} />
      ) : (
        <ScrollContent>{query.isError ? errorState : <ProfileSkeleton />}</ScrollContent>
      )}
    </Screen>
  );
}
