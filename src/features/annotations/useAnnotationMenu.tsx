import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet, useToast } from '@/components';
import type { Annotation } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { useServices } from '@/runtime/hooks';

import { useDeleteAnnotation } from './useDeleteAnnotation';

/** One menu for all the cards of a list. The caller renders `menu`. */
export function useAnnotationMenu(): { menu: ReactNode; openMenu(annotation: Annotation): void } {
  const { t } = useTranslation(['annotations', 'common']);
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const showToast = useToast();
  const deleteAnnotation = useDeleteAnnotation();
  const sheet = useSheet();
  const [selected, setSelected] = useState<Annotation | null>(null);

  function listItems({ id: annotationId, text }: Annotation): MenuItem[] {
    const textItems: MenuItem[] = [
      {
        label: t('designCard'),
        icon: Palette,
        onPress: () => navigation.navigate('CardDesigner', { annotationId }),
      },
      {
        label: t('copyText'),
        icon: Copy,
        onPress() {
          clipboard.copyText(text);
          showToast({ message: t('copied') });
        },
      },
    ];
    return [
      ...(text === '' ? [] : textItems),
      {
        label: t('common:actions.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('AnnotationEditor', { annotationId }),
      },
      {
        label: t('common:actions.delete'),
        icon: Trash,
        tone: 'error',
        onPress: () => deleteAnnotation(annotationId),
      },
    ];
  }

  return {
    menu: <MenuSheet {...sheet.control} items={selected ? listItems(selected) : []} />,
    openMenu(annotation) {
      setSelected(annotation);
      sheet.open();
    },
  };
}
