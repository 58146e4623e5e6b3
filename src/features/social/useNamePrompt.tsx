import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormField, Sheet, Text } from '@/components';
import { updateProfile } from '@/domain/changes';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/limits';
import { useCommit } from '@/features/common/useCommit';
import { useLibrary } from '@/runtime/hooks';

function NameForm(): ReactNode {
  const { t } = useTranslation('social');
  const commit = useCommit();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ displayName: z.string().trim().min(1, t('name.required')) })),
    defaultValues: { displayName: '' },
  });
  const save = handleSubmit((values) => commit(updateProfile(values)));
  return (
    <>
      <Text color="textMuted">{t('name.explanation')}</Text>
      <FormField
        control={control}
        name="displayName"
        label={t('name.label')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onSubmitEditing={save}
      />
      <Button label={t('name.continue')} onPress={save} />
    </>
  );
}

interface NamePrompt {
  /** Runs `action` once the profile has a name. Dismissing the prompt cancels it. */
  requireName(action: () => unknown): void;
  /** The caller renders it. */
  nameSheet: ReactNode;
}

/** Asks a reader without a display name for one before they appear to others. */
export function useNamePrompt(): NamePrompt {
  const { t } = useTranslation('social');
  const hasName = useLibrary(({ profile }) => profile.displayName.trim() !== '');
  const [pending, setPending] = useState<{ action(): unknown } | null>(null);

  function handleClose(): void {
    setPending(null);
    if (hasName) {
      pending?.action();
    }
  }

  return {
    requireName: (action) => void (hasName ? action() : setPending({ action })),
    nameSheet: pending && (
      <Sheet isOpen={!hasName} title={t('name.title')} onClose={handleClose}>
        <NameForm />
      </Sheet>
    ),
  };
}
