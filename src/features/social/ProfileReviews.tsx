import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState } from '@/components';
import { BookRow } from '@/features/common/BookRow';
import { PagedList } from '@/features/common/PagedList';
import { ReviewContent } from '@/features/reviews/ReviewContent';
import { spacing } from '@/theme';

import { CardListSkeleton } from './CardListSkeleton';
import { type ProfileScope, useReaderReviews } from './queries';

export function ProfileReviews(props: { scope: ProfileScope; header: ReactElement }): ReactNode {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  return (
    <PagedList
      query={useReaderReviews(props.scope)}
      keyExtractor={(review) => review.id}
      ListHeaderComponent={props.header}
      skeleton={<CardListSkeleton />}
      empty={<EmptyState icon={Star} tone="neutral" title={t('reader.emptyReviews')} />}
      renderItem={({ item: { catalogBook, ...review } }) => (
        <Card style={styles.card}>
          <BookRow
            book={catalogBook}
            onPress={() => navigation.navigate('CatalogBook', { catalogBookId: catalogBook.id })}
          />
          <ReviewContent review={review} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: 6, gap: spacing.xs },
});
