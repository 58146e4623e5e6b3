import type { ReactNode } from 'react';

import { NotSharedState } from '@/features/sharing/NotSharedState';
import { useSharedProfile } from '@/features/sharing/useSharedItems';
import { ReaderPage } from '@/features/social/ReaderPage';
import type { ScreenProps } from '@/screens/ScreenProps';

export function SharedReaderScreen({ route }: ScreenProps<'SharedReader'>): ReactNode {
  const { token } = route.params;
  const query = useSharedProfile(token);
  return <ReaderPage query={query} token={token} notFoundState={<NotSharedState />} />;
}
