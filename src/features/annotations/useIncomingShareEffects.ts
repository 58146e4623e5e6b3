import { useEffect } from 'react';

import { createSharedDraft } from '@/domain/annotations/draft';
import { APP_URL_PREFIX } from '@/runtime/createIncomingLinks';
import { useRuntime } from '@/runtime/hooks';

import { useDraftStore } from './useDraftStore';

/**
 * Opens an editor for each text that the iOS share extension has queued. The queue is read only
 * while an account is signed in, so a text shared before sign-in waits there.
 */
export function useIncomingShareEffects(): void {
  const { services, incomingLinks } = useRuntime();
  const draftStore = useDraftStore();

  useEffect(() => {
    const unopenedTexts: string[] = [];

    // The navigator holds one pending link, so the texts are handed over one by one.
    function openNextText(): void {
      const text = incomingLinks.store.getState().pendingPath === null && unopenedTexts.shift();
      if (text) {
        incomingLinks.receive(`${APP_URL_PREFIX}share?text=${encodeURIComponent(text)}`);
      }
    }

    async function receiveTexts(): Promise<void> {
      const queuedTexts = await services.incomingShare.takeSharedTexts().catch(() => []);
      const texts = queuedTexts.filter((text) => text.trim() !== '');
      // Taking the texts has emptied the native queue, so they are stored before they open.
      await Promise.allSettled(texts.map((text) => draftStore.save(createSharedDraft(text))));
      unopenedTexts.push(...texts);
      openNextText();
    }

    const subscriptions = [
      incomingLinks.store.subscribe(openNextText),
      services.lifecycle.subscribe((isForeground) => isForeground && receiveTexts()),
    ];
    void receiveTexts();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, incomingLinks, draftStore]);
}
