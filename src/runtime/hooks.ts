import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/api/createApiClient';
import { getLocalDate } from '@/domain/dates';
import type { Book, CalendarDate, LibraryData } from '@/domain/records';
import type { Services } from '@/platform/services';

import type { SessionState } from './createSession';
import type { Runtime } from './getRuntime';
import type { Account } from './openAccount';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider.');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().session.store);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in session.');
  }
  return account;
}

export function useApi(): ApiClient {
  return useAccount().api;
}

/** `select` must return a stored value or a primitive. Derive new objects in `useMemo`. */
export function useLibrary<Selection>(select: (data: LibraryData) => Selection): Selection {
  return useStore(useAccount().library.store, select);
}

/** Undefined once the book is removed, which sync can do while its screen is open. */
export function useBook(bookId: string): Book | undefined {
  return useLibrary((data) => data.books.get(bookId));
}

/** The device's date. It updates at midnight and when the time zone changes. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => getLocalDate(clock.getNow()));
}

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
