import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackHeader,
  Banner,
  Button,
  FormField,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '@/components';
import { ANNOTATION_TYPES } from '@/domain/annotations/draft';
import type { EditorSession } from '@/domain/annotations/editorSession';
import { FavoriteButton } from '@/features/annotations/FavoriteButton';
import { RecorderCard } from '@/features/media/RecorderCard';
import { typography } from '@/theme';

import { AttachmentFields } from './AttachmentFields';
import { BookField } from './BookField';
import { useAnnotationEditor } from './useAnnotationEditor';
import { setField } from './useAnnotationForm';

export function AnnotationEditor({ draft, isRestored }: EditorSession): ReactNode {
  const { t } = useTranslation(['annotations', 'common']);
  const { form, values, recorder, saveAnnotation, deleteAnnotation } = useAnnotationEditor(draft);
  const isEditing = draft.kind === 'edit';

  const favoriteButton = (
    <FavoriteButton
      isRaised
      isFavorite={values.isFavorite}
      onChange={(isFavorite) => setField(form, 'isFavorite', isFavorite)}
    />
  );
  return (
    <Screen
      header={
        <BackHeader
          title={t(isEditing ? 'editor.editTitle' : 'editor.newTitle')}
          actions={favoriteButton}
        />
      }
      footer={
        <>
          {recorder.isActive && <RecorderCard recorder={recorder} />}
          <Button
            label={t('common:actions.save')}
            isPending={form.formState.isSubmitting || recorder.phase === 'saving'}
            onPress={saveAnnotation}
          />
        </>
      }
    >
      <ScrollContent>
        {isRestored && (
          <Banner
            icon={FilePen}
            title={t('editor.restoredTitle')}
            message={t('editor.restoredMessage')}
          />
        )}
        <BookField
          form={form}
          isReadOnly={isEditing}
          isInitiallyOpen={draft.kind === 'shared' && draft.values.bookId === null}
        />
        <SegmentedControl
          options={ANNOTATION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={values.type}
          onChange={(type) => setField(form, 'type', type)}
        />
        <AttachmentFields form={form} recorder={recorder}>
          <FormField
            multiline
            control={form.control}
            name="text"
            label={t(values.recording ? 'editor.transcript' : 'editor.text')}
            placeholder={t(`editor.placeholders.${values.type}`)}
            style={[styles.text, values.type === 'quote' && styles.quote]}
          />
        </AttachmentFields>
        <FormField
          control={form.control}
          name="page"
          label={t('editor.page')}
          placeholder={t('editor.pagePlaceholder')}
          keyboardType="number-pad"
        />
        {isEditing && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('editor.delete')}
            onPress={deleteAnnotation}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 150, maxHeight: 320 },
  quote: typography.quote,
});
