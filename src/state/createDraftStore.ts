import type { AnnotationDraft } from '@/domain/annotations/draft';
import type { KeyValueStorage } from '@/platform/core';

import { createStoredValue, type StoredValue } from './createStoredValue';

/** The account's annotation drafts, oldest first. */
export interface DraftStore extends Omit<StoredValue<readonly AnnotationDraft[]>, 'update'> {
  save(draft: AnnotationDraft): Promise<void>;
  remove(draftId: string): Promise<void>;
}

export function createDraftStore(storage: KeyValueStorage): DraftStore {
  const { store, load, update } = createStoredValue<readonly AnnotationDraft[]>(
    storage,
    'annotationDrafts',
    [],
  );
  return {
    store,
    load,
    save: (draft) => update((drafts) => [...drafts.filter(({ id }) => id !== draft.id), draft]),
    remove: (draftId) => update((drafts) => drafts.filter(({ id }) => id !== draftId)),
  };
}
