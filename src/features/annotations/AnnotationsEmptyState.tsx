import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';

export function AnnotationsEmptyState(): ReactNode {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  return (
    <EmptyState icon={Quote} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button
        icon={Plus}
        label={t('add')}
        onPress={() => navigation.navigate('AnnotationEditor')}
      />
      <Button
        variant="secondary"
        label={t('importHighlights')}
        onPress={() => navigation.navigate('HighlightsImport')}
      />
    </EmptyState>
  );
}
