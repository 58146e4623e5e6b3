import type { SecureStorage } from '@/platform/core';

import type { Credentials } from './openAccount';

/** One value, so that ending a session and queueing its clean-up are one write. */
export interface StoredSessions {
  credentials: Credentials | null;
  /** The users whose data is still to be erased from the device. */
  unerasedUserIds: string[];
  /** The tokens of ended sessions that the server has yet to revoke. */
  unrevokedTokens: string[];
}

export async function readSessions(storage: SecureStorage): Promise<StoredSessions> {
  const stored = JSON.parse((await storage.read()) ?? '{}') as Partial<StoredSessions>;
  return { credentials: null, unerasedUserIds: [], unrevokedTokens: [], ...stored };
}

/** Calls must not overlap. */
export async function updateSessions(
  storage: SecureStorage,
  update: (sessions: StoredSessions) => Partial<StoredSessions>,
): Promise<void> {
  const previous = await readSessions(storage);
  const next = { ...previous, ...update(previous) };
  const isEmpty =
    !next.credentials && next.unerasedUserIds.length + next.unrevokedTokens.length === 0;
  await (isEmpty ? storage.clear() : storage.write(JSON.stringify(next)));
}
