import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type AnnotationDraft,
  type AnnotationValues,
  hasContent,
  saveDraft,
} from '@/domain/annotations/draft';
import { useCommit } from '@/features/common/useCommit';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { type Recorder, useRecorder } from '@/features/media/useRecorder';

import { useDeleteAnnotation } from '../useDeleteAnnotation';
import { type AnnotationForm, setField, useAnnotationForm } from './useAnnotationForm';
import { useDraftPersistence } from './useDraftPersistence';

interface AnnotationEditorState {
  form: AnnotationForm;
  values: AnnotationValues;
  recorder: Recorder;
  /** Ends any recording, validates, stores and closes the screen. */
  saveAnnotation(): Promise<void>;
  deleteAnnotation(): Promise<void>;
}

export function useAnnotationEditor(draft: AnnotationDraft): AnnotationEditorState {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  const commit = useCommit();
  const deleteStoredAnnotation = useDeleteAnnotation();
  const form = useAnnotationForm(draft.values);
  // Every field has a default value, so none is undefined.
  const values = useWatch({ control: form.control }) as AnnotationValues;
  const recorder = useRecorder((recording) => setField(form, 'recording', recording));

  const hasChanges =
    draft.kind === 'edit' ? !isEqual(values, draft.originalValues) : hasContent(values);
  const { closeDraft } = useDraftPersistence({ ...draft, values }, hasChanges);
  const { allowLeaving } = useDiscardGuard(hasChanges || recorder.isActive, closeDraft);

  async function closeEditor(): Promise<void> {
    await closeDraft();
    allowLeaving();
    navigation.goBack();
  }

  async function storeValues(validValues: AnnotationValues): Promise<void> {
    const build = saveDraft({ ...draft, values: validValues });
    if (await commit(build, { message: t(`editor.saved.${validValues.type}`) })) {
      await closeEditor();
    }
  }

  return {
    form,
    values,
    recorder,
    async saveAnnotation() {
      await recorder.stop();
      await form.handleSubmit(storeValues)();
    },
    async deleteAnnotation() {
      if (await deleteStoredAnnotation(draft.id)) {
        await closeEditor();
      }
    },
  };
}
