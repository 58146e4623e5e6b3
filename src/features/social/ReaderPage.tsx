import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BackHeader, Screen } from '@/components';
import { PendingScreen } from '@/features/common/PendingScreen';
import { useAccount } from '@/runtime/hooks';

import { ProfileSkeleton } from './ProfileHeader';
import { ProfileView } from './ProfileView';
import type { ReaderProfile } from './queries';
import { ReportMenu } from './ReportMenu';

interface ReaderPageProps {
  query: UseQueryResult<ReaderProfile>;
  notFoundState: ReactNode;
  token?: string;
}

/** A profile, whether it was reached by its id or by its link. */
export function ReaderPage({ query, notFoundState, token }: ReaderPageProps): ReactNode {
  const navigation = useNavigation();
  const { userId } = useAccount();
  if (!query.isSuccess) {
    return (
      <PendingScreen query={query} skeleton={<ProfileSkeleton />} notFoundState={notFoundState} />
    );
  }

  const { reader } = query.data;
  const menu = reader.id !== userId && <ReportMenu reader={reader} onBlocked={navigation.goBack} />;
  return (
    <Screen header={<BackHeader actions={menu} />}>
      <ProfileView profile={query.data} token={token} />
    </Screen>
  );
}
