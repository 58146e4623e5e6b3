import { zodResolver } from '@hookform/resolvers/zod';
import Camera from 'lucide-react-native/icons/camera';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BackHeader,
  Button,
  Column,
  FormField,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
} from '@/components';
import { updateProfile } from '@/domain/changes';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/limits';
import { useCommit } from '@/features/common/useCommit';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { UserAvatar } from '@/features/common/UserAvatar';
import { useSheet } from '@/features/common/useSheet';
import { ImageSourceSheet } from '@/features/media/ImageSourceSheet';
import { useAccount, useLibrary } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { email } = useAccount();
  const commit = useCommit();
  const photoSheet = useSheet();
  const profile = useLibrary((data) => data.profile);
  const tooLong = t('profile.nameTooLong', { limit: MAX_DISPLAY_NAME_LENGTH });
  const { control, formState, handleSubmit, setValue } = useForm({
    // Untouched fields follow the stored profile, which sync can change while the form is open.
    values: { displayName: profile.displayName, avatarMediaId: profile.avatarMediaId },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      z.object({
        displayName: z.string().trim().max(MAX_DISPLAY_NAME_LENGTH, tooLong),
        avatarMediaId: z.string().nullable(),
      }),
    ),
  });
  const [displayName, avatarMediaId] = useWatch({
    control,
    name: ['displayName', 'avatarMediaId'],
  });
  const guard = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const setAvatar = (mediaId: string | null) =>
    setValue('avatarMediaId', mediaId, { shouldDirty: true });

  const save = handleSubmit(async (fields) => {
    if (await commit(updateProfile(fields), { message: t('profile.saved') })) {
      guard.allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<BackHeader title={t('profile.title')} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isPending={formState.isSubmitting}
          onPress={() => save()}
        />
      }
    >
      <ScrollContent>
        <Column align="center" gap="lg">
          <UserAvatar user={{ displayName: displayName.trim(), avatarMediaId }} size={112} />
          <Button
            isCompact
            variant="secondary"
            icon={Camera}
            label={t(avatarMediaId ? 'profile.changePhoto' : 'profile.addPhoto')}
            onPress={photoSheet.open}
          />
        </Column>
        <FormField
          control={control}
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
        />
        {email !== null && (
          <ListGroup>
            <ListRow icon={Mail} tone="neutral" title={email} subtitle={t('profile.emailHint')} />
          </ListGroup>
        )}
      </ScrollContent>
      <ImageSourceSheet
        {...photoSheet.control}
        purpose="avatar"
        onPick={setAvatar}
        onRemove={avatarMediaId ? () => setAvatar(null) : undefined}
      />
    </Screen>
  );
}
