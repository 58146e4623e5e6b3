import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { RemovedAnnotationScreen } from '@/features/annotations/RemovedAnnotationScreen';
import { CardDesigner } from '@/features/cards/CardDesigner';
import { MessageScreen } from '@/features/common/MessageScreen';
import { useBook, useLibrary } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function CardDesignerScreen({ route, navigation }: ScreenProps<'CardDesigner'>): ReactNode {
  const { annotationId } = route.params;
  const { t } = useTranslation('cards');
  const annotation = useLibrary((data) => data.annotations.get(annotationId));
  const book = useBook(annotation?.bookId ?? '');

  if (!annotation || !book) {
    return <RemovedAnnotationScreen />;
  }
  if (annotation.text === '') {
    return (
      <MessageScreen
        headerTitle={t('title')}
        icon={Palette}
        title={t('noTextTitle')}
        message={t('noTextMessage')}
      >
        <Button
          label={t('addText')}
          onPress={() => navigation.navigate('AnnotationEditor', { annotationId })}
        />
      </MessageScreen>
    );
  }
  return <CardDesigner annotation={annotation} book={book} />;
}
