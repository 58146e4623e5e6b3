import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests are always attempted, so a screen shows the offline message instead of waiting.
      // The cache ends with the session, so it needs no garbage collection timer.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
