import { createApiClient } from '@/api/createApiClient';
import type { Credentials } from '@/runtime/openAccount';

import { createRouter, type Router } from '../fakes/router';
import { type Accounts, serveAccounts } from './accounts';
import { serveBooks } from './books';
import type { ServerContext } from './context';
import { servePolls } from './polls';
import { RecordStore } from './RecordStore';
import { serveSync } from './sync';

export interface MemoryServer extends Pick<Accounts, 'readLinkToken'> {
  /** `router.adapter` answers requests, and `router.on` replaces or adds a route. */
  router: Router;
  /** Signs in through the routes, creating the account if necessary. */
  signIn(email: string): Promise<Credentials>;
}

/** A stand-in for the server that needs no process. tests/contract holds the two together. */
export function createMemoryServer({
  clock = { getNow: () => new Date() },
  pageSize = 500,
}: Partial<Pick<ServerContext, 'clock' | 'pageSize'>> = {}): MemoryServer {
  const router = createRouter();
  const stores = new Map<string, RecordStore>();
  const { requireUser, readLinkToken } = serveAccounts(router, (userId) => stores.delete(userId));
  const context: ServerContext = {
    router,
    clock,
    pageSize,
    stores,
    requireUser,
    requireStore(request) {
      const userId = requireUser(request);
      const store = stores.get(userId) ?? new RecordStore(userId);
      stores.set(userId, store);
      return store;
    },
  };
  serveSync(context);
  serveBooks(context);
  servePolls(context);

  return {
    router,
    readLinkToken,
    async signIn(email) {
      const api = createApiClient({ serverUrl: '', httpAdapter: router.adapter });
      await api.post('/api/v1/auth/magic-links', { body: { email } });
      const body = { token: readLinkToken(email)! };
      return api.post('/api/v1/auth/magic-links/redeem', { body });
    },
  };
}
