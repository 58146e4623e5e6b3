import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';

import { useClubMutation } from './useClubMutation';

interface EntryEditorOptions<Values> {
  /** The prefix of the editor's strings. */
  kind: 'readEditor' | 'eventEditor';
  isDirty: boolean;
  create(values: Values): Promise<unknown>;
  /** Present when the entry exists already. */
  existing?: {
    title: string;
    update(values: Values): Promise<unknown>;
    remove(): Promise<unknown>;
  };
}

interface EntryEditor<Values> {
  save(values: Values): void;
  isSaving: boolean;
  confirmRemove(): Promise<void>;
  isRemoving: boolean;
}

/** Saves or removes a read or an event, then leaves its editor. */
export function useEntryEditor<Values>(options: EntryEditorOptions<Values>): EntryEditor<Values> {
  const { kind, isDirty, create, existing } = options;
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { allowLeaving } = useDiscardGuard(isDirty);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = useClubMutation(existing?.update ?? create, {
    message: t(`${kind}.${existing ? 'saved' : 'added'}`),
    onSuccess: closeEditor,
  });
  const remove = useClubMutation(async () => existing?.remove(), {
    message: t(`${kind}.removed`),
    onSuccess: closeEditor,
  });

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${kind}.removeTitle`, { title: existing?.title ?? '' }),
      message: t(`${kind}.removeMessage`),
      confirmLabel: t(`${kind}.remove`),
      isDestructive: true,
    });
    if (isConfirmed) {
      remove.mutate();
    }
  }

  return {
    save: (values) => save.mutate(values),
    isSaving: save.isPending,
    confirmRemove,
    isRemoving: remove.isPending,
  };
}
