import { useIsFocused, useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

import { useLatestDraft } from './useDraftStore';

const MAX_PREVIEW_LENGTH = 90;

/** Leads back to a draft that was open when the app ended. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draft = useLatestDraft();
  if (!draft || !isFocused) {
    return null;
  }
  const text = draft.values.text.trim();
  const preview = text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text;
  return (
    <Banner
      icon={FilePen}
      title={t('list.draftTitle')}
      message={preview || t('list.draftWithoutText')}
      action={{
        label: t('list.continueDraft'),
        onPress: () => navigation.navigate('AnnotationEditor', { draftId: draft.id }),
      }}
    />
  );
}
