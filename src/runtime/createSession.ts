import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/api/apiError';
import { createApiClient } from '@/api/createApiClient';
import type { Services } from '@/platform/services';
import { createTaskQueue } from '@/state/createTaskQueue';

import { type Account, type Credentials, eraseAccount, openAccount } from './openAccount';
import { readSessions, updateSessions } from './storedSessions';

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
  /** `signedOut` also revokes the session, as soon as the server can be reached. */
  end(reason: SessionEndReason): Promise<void>;
}

function removeItem(items: string[], item: string): string[] {
  return items.filter((candidate) => candidate !== item);
}

export function createSession(services: Services): Session {
  const store = createStore<SessionState>(() => ({ phase: 'restoring' }));
  const { configuration, httpAdapter, secureStorage } = services;
  // Keeps a new session from opening a database that the previous one is still erasing.
  const enqueue = createTaskQueue();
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

  /** A failed erasure is repeated at the next launch. */
  async function eraseEndedAccounts(): Promise<void> {
    for (const userId of (await readSessions(secureStorage)).unerasedUserIds) {
      await eraseAccount(userId, services).then(
        () =>
          updateSessions(secureStorage, ({ unerasedUserIds }) => ({
            unerasedUserIds: removeItem(unerasedUserIds, userId),
          })),
        () => undefined,
      );
    }
  }

  async function revokeToken(token: string): Promise<void> {
    await createApiClient({ ...configuration, httpAdapter, token })
      .delete('/api/v1/auth/session')
      .catch((error: ApiError) => (error.status === 401 ? undefined : Promise.reject(error)));
    await enqueue(() =>
      updateSessions(secureStorage, ({ unrevokedTokens }) => ({
        unrevokedTokens: removeItem(unrevokedTokens, token),
      })),
    );
  }

  /** A failed revocation is repeated on reconnect and at the next launch. */
  function revokeEndedSessions(): void {
    enqueue(() => readSessions(secureStorage))
      .then(({ unrevokedTokens }) => Promise.all(unrevokedTokens.map(revokeToken)))
      .catch(() => undefined);
  }

  async function openStoredSession(): Promise<void> {
    try {
      await eraseEndedAccounts();
      const { credentials } = await readSessions(secureStorage);
      if (credentials) {
        await open(credentials);
      } else {
        store.setState({ phase: 'signedOut', reason: null }, true);
      }
      revokeEndedSessions();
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
    const closing = account.close();
    await enqueue(async () => {
      await updateSessions(secureStorage, ({ unerasedUserIds, unrevokedTokens }) => ({
        credentials: null,
        unerasedUserIds: unerasedUserIds.concat(reason === 'expired' ? [] : account.userId),
        unrevokedTokens: unrevokedTokens.concat(reason === 'signedOut' ? account.token : []),
      }));
      await closing;
      await eraseEndedAccounts();
    });
    revokeEndedSessions();
  }

  services.connectivity.subscribe((isOnline) => isOnline && revokeEndedSessions());

  return {
    store,
    end,
    async restore() {
      await (restoration ??= enqueue(openStoredSession));
      return getAccount();
    },
    async start(credentials) {
      await end('expired');
      await enqueue(async () => {
        await updateSessions(secureStorage, ({ unerasedUserIds }) => ({
          credentials,
          unerasedUserIds: removeItem(unerasedUserIds, credentials.userId),
        }));
        await open(credentials);
      });
    },
  };
}
