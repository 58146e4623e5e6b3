import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Banner, Button, FormField, Screen, ScrollContent } from '@/components';
import { type BookDetails, editBook, getLengthConstraint } from '@/domain/catalog/editBook';
import { getActiveSchedule } from '@/domain/planning/status';
import { withUndo } from '@/domain/progress/undo';
import type { Book } from '@/domain/records';
import { useCommit } from '@/features/common/useCommit';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { useLibrary } from '@/runtime/hooks';

import { ClassificationFields, CoverField, LengthFields, TitleFields } from './BookFields';
import { useBookForm } from './useBookForm';

export function EditBookForm({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const commit = useCommit();
  const plan = useLibrary((data) => data.plans.get(book.id));
  const logs = useLibrary((data) => data.logsByBookId.get(book.id)) ?? [];
  const constraint = getLengthConstraint({ book, plan, logs });
  const form = useBookForm(book, constraint);
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const isReplanning = constraint && dirtyFields[constraint.field] && getActiveSchedule(book, plan);

  async function save(details: BookDetails): Promise<void> {
    // Untouched fields keep their stored values, which sync may have changed meanwhile.
    const editedFields = Object.entries(details).filter(([name]) => name in dirtyFields);
    const { build, undo } = withUndo(editBook(book.id, Object.fromEntries(editedFields)));
    if (await commit(build, isDirty ? { message: t('edit.saved'), undo } : undefined)) {
      guard.allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<BackHeader title={t('edit.title')} />}
      footer={
        <Button
          label={t('common:actions.save')}
          isPending={isSubmitting}
          onPress={() => form.handleSubmit(save)()}
        />
      }
    >
      <ScrollContent>
        <CoverField form={form} />
        <TitleFields form={form} />
        <LengthFields form={form} />
        {isReplanning && <Banner icon={CalendarSync} message={t('edit.replanNotice')} />}
        <ClassificationFields form={form} />
        <FormField
          control={form.control}
          name="series"
          label={t('form.series')}
          placeholder={t('form.optional')}
          autoCapitalize="words"
        />
        <FormField
          control={form.control}
          name="tags"
          label={t('form.tags')}
          placeholder={t('form.optional')}
          hint={t('form.tagsHint')}
          autoCapitalize="none"
        />
        <Banner tone="neutral" icon={Lock} message={t('edit.privateNotice')} />
      </ScrollContent>
    </Screen>
  );
}
