import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useSocialMutation } from '@/features/social/useSocialMutation';
import { useApi } from '@/runtime/hooks';

/** Deletes the caller's review after confirmation. */
export function useDeleteReview(
  catalogBookId: string,
  onDeleted?: () => void,
): { deleteReview(): Promise<void>; isDeleting: boolean } {
  const { t } = useTranslation('reviews');
  const api = useApi();
  const confirm = useConfirm();
  const deletion = useSocialMutation(
    () => api.delete('/api/v1/catalog/{catalogBookId}/own-review', { path: { catalogBookId } }),
    { message: t('editor.deleted'), onSuccess: () => onDeleted?.() },
  );

  async function deleteReview(): Promise<void> {
    const question = { title: t('editor.deleteTitle'), message: t('editor.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('editor.delete'), isDestructive: true })) {
      deletion.mutate();
    }
  }

  return { deleteReview, isDeleting: deletion.isPending };
}
