import { useTranslation } from 'react-i18next';

import { type Confirmation, useConfirm } from '@/components';
import { useDraftStore } from '@/features/annotations/useDraftStore';
import { useAccount, useRuntime } from '@/runtime/hooks';
import { listPendingRecords } from '@/sync/pendingRecords';

type SignOutQuestion = Pick<Confirmation, 'title' | 'confirmLabel'> & {
  /** Shown before the consequences. */
  reason?: string;
};

interface SignOut {
  /** Tries to sync, then asks, naming whatever would be lost. */
  confirmSignOut(question: SignOutQuestion): Promise<boolean>;
  /** Erases the account from the device and revokes the session. */
  signOut(): Promise<void>;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation('account');
  const { session } = useRuntime();
  const { library, sync, media } = useAccount();
  const draftStore = useDraftStore();
  const confirm = useConfirm();

  const countUnsyncedRecords = () => listPendingRecords(library.records).length;

  async function describeLosses(): Promise<string[]> {
    // Unreadable drafts must not prevent signing out.
    const draftCount = (await draftStore.load().catch(() => [])).length;
    const changeCount = countUnsyncedRecords();
    const uploadCount = media.countPending();
    return [
      ...(changeCount > 0 ? [t('signOut.changes', { count: changeCount })] : []),
      ...(uploadCount > 0 ? [t('signOut.uploads', { count: uploadCount })] : []),
      ...(draftCount > 0 ? [t('signOut.drafts', { count: draftCount })] : []),
    ];
  }

  return {
    async confirmSignOut({ title, reason, confirmLabel }) {
      if (countUnsyncedRecords() > 0) {
        await sync.syncNow();
      }
      const losses = await describeLosses();
      const hasLosses = losses.length > 0;
      const outcome = t(hasLosses ? 'signOut.lossWarning' : 'signOut.message');
      return confirm({
        title,
        message: [reason, ...losses, outcome].filter(Boolean).join(' '),
        confirmLabel: hasLosses ? t('signOut.confirmLoss') : confirmLabel,
        cancelLabel: t('signOut.cancel'),
        isDestructive: hasLosses,
      });
    },
    signOut: () => session.end('signedOut'),
  };
}
