import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  Button,
  Column,
  EmptyState,
  FLOATING_BUTTON_SIZE,
  FloatingButton,
  ListContent,
  Screen,
  Text,
} from '@/components';
import { EMPTY_FILTER, filterAnnotations, sortByNewest } from '@/domain/annotations/search';
import { AnnotationCard } from '@/features/annotations/AnnotationCard';
import { AnnotationFilters } from '@/features/annotations/AnnotationFilters';
import { AnnotationListMenu } from '@/features/annotations/AnnotationListMenu';
import { AnnotationsEmptyState } from '@/features/annotations/AnnotationsEmptyState';
import { DraftBanner } from '@/features/annotations/DraftBanner';
import { useAnnotationMenu } from '@/features/annotations/useAnnotationMenu';
import { useLibrary } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';
import { spacing } from '@/theme';

export function AnnotationsScreen({ route, navigation }: ScreenProps<'Annotations'>): ReactNode {
  const { t } = useTranslation('annotations');
  const { menu, openMenu } = useAnnotationMenu();
  const annotations = useLibrary((data) => data.annotations);
  const books = useLibrary((data) => data.books);
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, bookId: route.params?.bookId ?? null });
  const deferredFilter = useDeferredValue(filter);
  const sorted = useMemo(() => sortByNewest(annotations.values()), [annotations]);
  const matches = useMemo(
    () => filterAnnotations(sorted, books, deferredFilter),
    [sorted, books, deferredFilter],
  );
  const hasAnnotations = annotations.size > 0;
  const count = matches.length;

  const header = (
    <Column gap="sm">
      <DraftBanner />
      {hasAnnotations && <AnnotationFilters filter={filter} onChange={setFilter} />}
      {count > 0 && <Text variant="caption">{t('count', { count })}</Text>}
    </Column>
  );
  const noMatch = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={t('list.clearFilters')}
        onPress={() => setFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <BackHeader title={t('title')} actions={<AnnotationListMenu annotations={matches} />} />
      }
    >
      <ListContent
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AnnotationCard annotation={item} book={books.get(item.bookId)} onOpenMenu={openMenu} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={hasAnnotations ? noMatch : <AnnotationsEmptyState />}
        ListFooterComponent={<View style={styles.footer} />}
      />
      {hasAnnotations && (
        <FloatingButton
          label={t('add')}
          onPress={() =>
            navigation.navigate('AnnotationEditor', { bookId: filter.bookId ?? undefined })
          }
        />
      )}
      {menu}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  footer: { height: FLOATING_BUTTON_SIZE },
});
