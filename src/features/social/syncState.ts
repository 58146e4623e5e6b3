import { useStore } from 'zustand';

import type { Book, Profile, RecordType } from '@/domain/records';
import { useAccount } from '@/runtime/hooks';
import type { Account } from '@/runtime/openAccount';
import { getRecordKey } from '@/state/library/storedRecord';

function getDirtyFields({ library }: Account, type: RecordType, id: string) {
  return library.records.get(getRecordKey(type, id))?.dirtyFields ?? {};
}

/** Pushes a record that a request depends on. After a failed push, the request reports the cause. */
export async function pushIfDirty(account: Account, type: RecordType, id: string): Promise<void> {
  if (Object.keys(getDirtyFields(account, type, id)).length > 0) {
    await account.sync.syncNow();
  }
}

/** Whether the server has yet to acknowledge the latest value of `field`. */
export function useIsPending(
  type: RecordType,
  id: string,
  field: keyof Book | keyof Profile,
): boolean {
  const account = useAccount();
  // The sync status changes after every commit and every sync.
  return useStore(account.sync.status, () => field in getDirtyFields(account, type, id));
}
