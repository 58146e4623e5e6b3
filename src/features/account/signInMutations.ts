import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SignInProvider } from '@/platform/signIn';
import type { Runtime } from '@/runtime/getRuntime';
import { useRuntime } from '@/runtime/hooks';
import type { Credentials } from '@/runtime/openAccount';

/** The address itself, or the token of an earlier link to it. */
type Recipient = { email: string } | { token: string };

/** Resolves to the address that the link was sent to. */
export function useSendLink(
  onSent: (email: string) => void,
): UseMutationResult<string, Error, Recipient> {
  const { publicApi } = useRuntime();
  return useMutation({
    async mutationFn(recipient) {
      const { email } =
        'email' in recipient
          ? recipient
          : await publicApi.post('/api/v1/auth/magic-links/lookup', { body: recipient });
      await publicApi.post('/api/v1/auth/magic-links', { body: { email } });
      return email;
    },
    onSuccess: (email) => onSent(email),
  });
}

export function useRedeemLink(): UseMutationResult<void, Error, string> {
  const { publicApi, session } = useRuntime();
  return useMutation({
    mutationFn: async (token) =>
      session.start(await publicApi.post('/api/v1/auth/magic-links/redeem', { body: { token } })),
  });
}

/** Resolves to null when the user cancels the provider's dialog. */
async function fetchCredentials(
  { publicApi, services }: Runtime,
  provider: SignInProvider,
): Promise<Credentials | null> {
  if (provider === 'apple') {
    const body = await services.socialSignIn.authorizeWithApple();
    return body && publicApi.post('/api/v1/auth/apple', { body });
  }
  const body = await services.socialSignIn.authorizeWithGoogle();
  return body && publicApi.post('/api/v1/auth/google', { body });
}

export function useProviderSignIn(): UseMutationResult<void, Error, SignInProvider> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(provider) {
      const credentials = await fetchCredentials(runtime, provider);
      if (credentials) {
        await runtime.session.start(credentials);
      }
    },
  });
}
