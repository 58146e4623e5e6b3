import { useTranslation } from 'react-i18next';

import { type Confirmation, useConfirm } from '@/components';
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
  const confirm = useConfirm();

  const countUnsyncedRecords = () => listPendingRecords(library.records).length;

  function describeLosses(): string[] {
    const changeCount = countUnsyncedRecords();
    const uploadCount = media.countPending();
    return [
      ...(changeCount > 0 ? [t('signOut.changes', { count: changeCount })] : []),
      ...(uploadCount > 0 ? [t('signOut.uploads', { count: uploadCount })] : []),
    ];
  }

  return {
    async confirmSignOut({ title, reason, confirmLabel }) {
      if (countUnsyncedRecords() > 0) {
        await sync.syncNow();
      }
      const losses = describeLosses();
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
