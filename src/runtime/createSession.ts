import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/platform/services';

import { type Account, type Credentials, openAccount } from './openAccount';

/** `expired` keeps the account's data on the device; the other reasons erase it. */
export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'signedOut'; reason: SessionEndReason | null }
  | { phase: 'signedIn'; account: Account };

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored session unless it is open already. Resolves to its account, if any. */
  restore(): Promise<Account | null>;
  start(credentials: Credentials): Promise<void>;
  /** Ends the session on the device. Revoking it on the server is the caller's job. */
  end(reason: SessionEndReason): Promise<void>;
}

export function createSession(services: Services): Session {
  const store = createStore<SessionState>(() => ({ phase: 'restoring' }));
  let restoration: Promise<void> | null = null;

  function getAccount(): Account | null {
    const state = store.getState();
    return state.phase === 'signedIn' ? state.account : null;
  }

  async function open(credentials: Credentials): Promise<void> {
    const account = await openAccount(credentials, services, (error) => {
      // A late answer to an earlier session must not end the current one.
      if (getAccount() === account) {
        void end(error.code === 'account_deleted' ? 'deleted' : 'expired');
      }
    });
    store.setState({ phase: 'signedIn', account }, true);
  }

  async function openStoredSession(): Promise<void> {
    try {
      const stored = await services.secureStorage.read();
      if (stored === null) {
        store.setState({ phase: 'signedOut', reason: null }, true);
      } else {
        await open(JSON.parse(stored) as Credentials);
      }
    } catch (error) {
      restoration = null;
      store.setState({ phase: 'failed', error }, true);
    }
  }

  async function end(reason: SessionEndReason): Promise<void> {
    const account = getAccount();
    if (!account) {
      return;
    }
    store.setState({ phase: 'signedOut', reason }, true);
    await Promise.all([account.close(), services.secureStorage.clear()]);
    if (reason !== 'expired') {
      await account.erase();
    }
  }

  return {
    store,
    end,
    async restore() {
      await (restoration ??= openStoredSession());
      return getAccount();
    },
    async start(credentials) {
      await end('expired');
      await services.secureStorage.write(JSON.stringify(credentials));
      await open(credentials);
    },
  };
}
