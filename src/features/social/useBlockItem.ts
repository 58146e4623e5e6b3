import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { type MenuItem, useConfirm } from '@/components';
import { useReaderName } from '@/features/common/useReaderName';
import { useApi } from '@/runtime/hooks';

import type { Reader } from './queries';
import { useSocialMutation } from './useSocialMutation';

/** The menu item that blocks `reader` after confirmation. */
export function useBlockItem(reader: Reader, onBlocked?: () => void): MenuItem {
  const { t } = useTranslation('social');
  const api = useApi();
  const confirm = useConfirm();
  const name = useReaderName(reader);
  const block = useSocialMutation(
    () => api.put('/api/v1/blocks/{userId}', { path: { userId: reader.id } }),
    { message: t('block.done', { name }), onSuccess: () => onBlocked?.() },
  );

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      block.mutate();
    }
  }

  return { label: t('block.action'), icon: Ban, tone: 'error', onPress: confirmBlock };
}
