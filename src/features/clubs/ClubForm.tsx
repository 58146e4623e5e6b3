import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BackHeader,
  Button,
  Column,
  FormField,
  OptionCard,
  Screen,
  ScrollContent,
  Section,
} from '@/components';
import { MAX_CLUB_DESCRIPTION_LENGTH, MAX_CLUB_NAME_LENGTH } from '@/domain/clubs/limits';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { useApi } from '@/runtime/hooks';

import type { Club } from './clubQueries';
import { useClubMutation } from './useClubMutation';

type ClubValues = Pick<Club, 'name' | 'description' | 'isPublic'>;

/** Edits `club`, or creates one. */
export function ClubForm({ club }: { club?: Club }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const navigation = useNavigation();
  const api = useApi();
  const limitLength = (limit: number) => z.string().trim().max(limit, t('tooLong', { limit }));
  const { control, handleSubmit, formState } = useForm<ClubValues>({
    defaultValues: {
      name: club?.name ?? '',
      description: club?.description ?? '',
      isPublic: club?.isPublic ?? false,
    },
    resolver: zodResolver(
      z.object({
        name: limitLength(MAX_CLUB_NAME_LENGTH).min(1, t('editor.nameRequired')),
        description: limitLength(MAX_CLUB_DESCRIPTION_LENGTH),
        isPublic: z.boolean(),
      }),
    ),
  });
  const { value: isPublic, onChange: setPublic } = useController({
    control,
    name: 'isPublic',
  }).field;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const save = useClubMutation(
    (body: ClubValues) =>
      club
        ? api.patch('/api/v1/clubs/{clubId}', { path: { clubId: club.id }, body })
        : api.post('/api/v1/clubs', { body }),
    {
      message: t(club ? 'editor.saved' : 'editor.created'),
      onSuccess({ id }) {
        allowLeaving();
        navigation.dispatch(
          club ? StackActions.pop() : StackActions.replace('Club', { clubId: id }),
        );
      },
    },
  );

  return (
    <Screen
      header={<BackHeader title={t(club ? 'editor.editTitle' : 'editor.newTitle')} />}
      footer={
        <Button
          label={t(club ? 'common:actions.save' : 'editor.create')}
          isPending={save.isPending}
          onPress={handleSubmit((values) => save.mutate(values))}
        />
      }
    >
      <ScrollContent>
        <FormField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="description"
          multiline
          label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
        />
        <Section title={t('editor.access')}>
          <Column gap="sm" role="radiogroup">
            <OptionCard
              icon={Lock}
              label={t('private')}
              description={t('editor.privateHint')}
              isSelected={!isPublic}
              onPress={() => setPublic(false)}
            />
            <OptionCard
              icon={Globe}
              label={t('public')}
              description={t('editor.publicHint')}
              isSelected={isPublic}
              onPress={() => setPublic(true)}
            />
          </Column>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
