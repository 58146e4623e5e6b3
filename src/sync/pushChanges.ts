import type { ApiClient } from '@/api/createApiClient';
import type { CoreServices } from '@/platform/core';
import { splitIntoBatches } from '@/state/library/database';
import type { Library } from '@/state/library/openLibrary';
import type { StoredRecord } from '@/state/library/storedRecord';

import {
  acknowledgeChanges,
  acknowledgeDeletions,
  type Deletion,
  type Rejection,
} from './acknowledge';
import { isRemovable, listPendingRecords } from './pendingRecords';
import { createPushBatches, isOversized, type PushedChange } from './pushBatches';

export interface SyncDependencies {
  library: Library;
  api: ApiClient;
  services: Pick<CoreServices, 'clock' | 'configuration' | 'createId'>;
}

/** These rejections end without an edit of the record itself, so each sync tries again. */
const TRANSIENT_REJECTION_CODES = new Set(['missing_book', 'deleted']);

function isPushable({ deletedAt, rejection }: StoredRecord): boolean {
  return deletedAt === undefined && (!rejection || TRANSIENT_REJECTION_CODES.has(rejection.code));
}

async function sendPush(
  { library, api, services }: SyncDependencies,
  changes: PushedChange[],
  deletions: Deletion[],
): Promise<Rejection[]> {
  if (isOversized(changes)) {
    const { type, id, edits } = changes[0]!;
    return [{ type, id, code: 'too_long', field: Object.keys(edits[0]!.values)[0]! }];
  }
  const { rejections } = await api.post('/api/v1/sync/push', {
    body: {
      deviceId: library.getMetadata().deviceId,
      deviceTime: services.clock.getNow().getTime(),
      appVersion: services.configuration.appVersion,
      changes,
      deletions,
    },
  });
  return rejections;
}

/** Pushes every pending edit, then the deletions that `isDeletionDue` accepts. */
export async function pushChanges(
  dependencies: SyncDependencies,
  isDeletionDue: (deletedAt: number) => boolean,
): Promise<void> {
  const { library } = dependencies;
  for (const changes of createPushBatches(listPendingRecords(library.records).filter(isPushable))) {
    const rejections = await sendPush(dependencies, changes, []);
    await library.transact(() => acknowledgeChanges(library.records, changes, rejections));
  }

  const dueDeletions = listPendingRecords(library.records).flatMap(({ type, record, deletedAt }) =>
    isRemovable(type) && deletedAt !== undefined && isDeletionDue(deletedAt)
      ? [{ type, id: record.id }]
      : [],
  );
  for (const deletions of splitIntoBatches(dueDeletions)) {
    await sendPush(dependencies, [], deletions);
    await library.transact((createTimestamp) =>
      acknowledgeDeletions(library.records, deletions, createTimestamp),
    );
  }
}
