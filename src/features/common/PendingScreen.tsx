import type { ReactNode } from 'react';

import { BackHeader, Screen, ScrollContent } from '@/components';

import { QueryError, type QueryErrorProps } from './QueryView';

interface PendingScreenProps extends QueryErrorProps {
  title?: string;
  skeleton: ReactNode;
}

/** Replaces a screen while its query is loading or has failed. */
export function PendingScreen({ title, skeleton, ...failure }: PendingScreenProps): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />}>
      <ScrollContent>{failure.query.error ? <QueryError {...failure} /> : skeleton}</ScrollContent>
    </Screen>
  );
}
