import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Section } from '@/components';
import { sortByNewest } from '@/domain/annotations/search';
import type { Book } from '@/domain/records';
import { useLibrary } from '@/runtime/hooks';

import { AnnotationCard } from './AnnotationCard';
import { useAnnotationMenu } from './useAnnotationMenu';

/** The tab is not virtualised, so the rest are one tap away. */
const MAX_CARD_COUNT = 10;

export function BookAnnotationsTab({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  const { menu, openMenu } = useAnnotationMenu();
  const allAnnotations = useLibrary((data) => data.annotations);
  const annotations = useMemo(
    () => sortByNewest([...allAnnotations.values()].filter(({ bookId }) => bookId === book.id)),
    [allAnnotations, book.id],
  );
  const count = annotations.length;

  const openList = () => navigation.navigate('Annotations', { bookId: book.id });
  const addButton = (
    <Button
      variant="tonal"
      icon={Plus}
      label={t('add')}
      onPress={() => navigation.navigate('AnnotationEditor', { bookId: book.id })}
    />
  );

  return (
    <>
      {count === 0 ? (
        <EmptyState
          icon={Quote}
          title={t('bookTab.emptyTitle')}
          message={t('bookTab.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          {addButton}
          <Section
            title={t('count', { count })}
            action={{ label: t('bookTab.search'), onPress: openList }}
          >
            {annotations.slice(0, MAX_CARD_COUNT).map((annotation) => (
              <AnnotationCard key={annotation.id} annotation={annotation} onOpenMenu={openMenu} />
            ))}
            {count > MAX_CARD_COUNT && (
              <Button
                variant="secondary"
                label={t('bookTab.seeAll', { count })}
                onPress={openList}
              />
            )}
          </Section>
        </>
      )}
      {menu}
    </>
  );
}
