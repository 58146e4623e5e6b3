import type { ComponentProps, ReactNode } from 'react';

import { BackHeader, EmptyState, Screen, ScrollContent } from '@/components';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  headerTitle?: string;
}

/** A screen whose only content is an `EmptyState`. */
export function MessageScreen({ headerTitle, ...state }: MessageScreenProps): ReactNode {
  return (
    <Screen header={<BackHeader title={headerTitle} />}>
      <ScrollContent>
        <EmptyState {...state} />
      </ScrollContent>
    </Screen>
  );
}
