/** Creates and revokes links. The device changes its own state only after the server's answer. */
import type { Schemas } from '@/api/types';
import { pushIfDirty } from '@/features/social/syncState';
import type { Account } from '@/runtime/openAccount';
import { getRecordKey, type StoredRecord } from '@/state/library/storedRecord';

export type ActiveLink = Schemas['ActiveLink'];
export type LinkTarget = Pick<ActiveLink, 'kind' | 'targetId'>;

/** Stores the token that the server confirmed, without waiting for a pull to bring it. */
function storeBookToken({ library }: Account, bookId: string, shareToken: string | null) {
  return library.transact(() => {
    const key = getRecordKey('book', bookId);
    const stored = library.records.get(key);
    const writes = new Map<string, StoredRecord>();
    if (stored?.type === 'book') {
      writes.set(key, { ...stored, record: { ...stored.record, shareToken } });
    }
    return { writes };
  });
}

export async function createBookLink(account: Account, bookId: string): Promise<void> {
  await pushIfDirty(account, 'book', bookId);
  const { token } = await account.api.put('/api/v1/links/books/{bookId}', { path: { bookId } });
  await storeBookToken(account, bookId, token);
}

/** Also replaces the image of an existing link. */
export async function createCardLink(
  account: Account,
  annotationId: string,
  imageMediaId: string,
): Promise<void> {
  await account.media.waitUntilUploaded(imageMediaId);
  await pushIfDirty(account, 'annotation', annotationId);
  await account.api.put('/api/v1/links/cards/{annotationId}', {
    path: { annotationId },
    body: { imageMediaId },
  });
}

export async function createProfileLink(account: Account): Promise<void> {
  await pushIfDirty(account, 'profile', account.userId);
  await account.api.put('/api/v1/links/profile');
}

export async function revokeLink(account: Account, { kind, targetId }: LinkTarget): Promise<void> {
  const { api } = account;
  if (kind === 'book') {
    await api.delete('/api/v1/links/books/{bookId}', { path: { bookId: targetId } });
    await storeBookToken(account, targetId, null);
  } else if (kind === 'card') {
    await api.delete('/api/v1/links/cards/{annotationId}', { path: { annotationId: targetId } });
  } else {
    await api.delete('/api/v1/links/profile');
  }
}
