import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { AnnotationDraft } from '@/domain/annotations/draft';
import { useAccount } from '@/runtime/hooks';
import type { Account } from '@/runtime/openAccount';
import { createDraftStore, type DraftStore } from '@/state/createDraftStore';

const draftStores = new WeakMap<Account, DraftStore>();

function getDraftStore(account: Account): DraftStore {
  const draftStore = draftStores.get(account) ?? createDraftStore(account.storage);
  draftStores.set(account, draftStore);
  return draftStore;
}

export function useDraftStore(): DraftStore {
  return getDraftStore(useAccount());
}

/** The latest draft, if there is one. */
export function useLatestDraft(): AnnotationDraft | undefined {
  const { store, load } = useDraftStore();
  useEffect(() => void load().catch(() => undefined), [load]);
  return useStore(store, (drafts) => drafts?.at(-1));
}
