import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { createQueryClient } from '@/api/createQueryClient';
import { Screen, ScrollContent, useContentLayout } from '@/components';
import { SignInFlow } from '@/features/account/SignInFlow';
import type { SessionEndReason } from '@/runtime/createSession';

const MAX_CONTENT_WIDTH = 420;

export function SignInScreen({ reason }: { reason: SessionEndReason | null }): ReactNode {
  // The account's query client does not exist before sign-in.
  const [queryClient] = useState(createQueryClient);
  const { padding } = useContentLayout(MAX_CONTENT_WIDTH);
  return (
    <QueryClientProvider client={queryClient}>
      <Screen>
        <ScrollContent contentContainerStyle={[styles.content, padding]}>
          <SignInFlow reason={reason} />
        </ScrollContent>
      </Screen>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
