import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';

/** Asks before leaving a screen with unsaved input. Call `allowLeaving` after a save. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => void,
): { allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isConfirmed = await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return { allowLeaving: () => void (isLeavingAllowed.current = true) };
}
