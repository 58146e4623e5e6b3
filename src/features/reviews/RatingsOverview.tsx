import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Section, Text } from '@/components';
import type { Book } from '@/domain/records';

import { RatingSummary } from './RatingSummary';
import { ReviewContent } from './ReviewContent';
import { useDeleteReview } from './useDeleteReview';
import type { EntryRatings } from './useEntryRatings';

/** Everything above the other readers' reviews. `book` is the reader's own copy, if any. */
export function RatingsOverview(props: { ratings: EntryRatings; book?: Book }): ReactNode {
  const { ratings, book } = props;
  const { ownReview, reviewCount } = ratings;
  const { t } = useTranslation(['reviews', 'common']);
  const navigation = useNavigation();
  const openEditor = book && (() => navigation.navigate('ReviewEditor', { bookId: book.id }));
  const { deleteReview } = useDeleteReview(ratings.catalogBookId);
  // A review outlives the removal of its book, and must stay removable.
  const ownReviewAction = openEditor
    ? { label: t('common:actions.edit'), onPress: openEditor }
    : { label: t('common:actions.delete'), onPress: deleteReview };
  const writeButton = openEditor && (
    <Button
      variant="tonal"
      icon={PenLine}
      label={t(book.review.trim() ? 'publishPrivate' : 'write')}
      onPress={openEditor}
    />
  );

  if (reviewCount === 0) {
    return (
      <EmptyState icon={Star} title={t('emptyTitle')} message={t('emptyMessage')}>
        {writeButton}
      </EmptyState>
    );
  }
  return (
    <>
      <RatingSummary ratings={ratings} />
      {ownReview ? (
        <Section title={t('own')} action={ownReviewAction}>
          <Card>
            <ReviewContent review={ownReview} />
          </Card>
        </Section>
      ) : (
        writeButton
      )}
      {reviewCount > (ownReview ? 1 : 0) && (
        <Text variant="caption" role="heading">
          {t('others')}
        </Text>
      )}
    </>
  );
}
