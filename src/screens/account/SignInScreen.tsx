import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { createQueryClient } from '@/api/createQueryClient';
import { Screen } from '@/components';
import { SignInFlow } from '@/features/account/SignInFlow';
import type { SessionEndReason } from '@/runtime/createSession';

export function SignInScreen({ reason }: { reason: SessionEndReason | null }): ReactNode {
  // The account's query client does not exist before sign-in.
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <Screen>
        <SignInFlow reason={reason} />
      </Screen>
    </QueryClientProvider>
  );
}
