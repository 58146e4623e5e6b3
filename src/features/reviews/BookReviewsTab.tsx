import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components';
import type { Book } from '@/domain/records';
import { QueryError, QueryView } from '@/features/common/QueryView';
import { CardListSkeleton } from '@/features/social/CardListSkeleton';

import { useBookReviews } from './queries';
import { RatingsOverview } from './RatingsOverview';
import { ReviewCard } from './ReviewCard';
import { useEntryRatings } from './useEntryRatings';

function ReviewPages({ catalogBookId }: { catalogBookId: string }): ReactNode {
  const { t } = useTranslation('reviews');
  const query = useBookReviews(catalogBookId);
  return (
    <Column>
      {query.data?.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {query.isPending && <CardListSkeleton />}
      {query.isError && <QueryError query={query} />}
      {query.isSuccess && query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('showMore')}
          isPending={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

export function BookReviewsTab({ book }: { book: Book }): ReactNode {
  return (
    <QueryView query={useEntryRatings(book)} skeleton={<CardListSkeleton />}>
      {(ratings) => (
        <>
          <RatingsOverview ratings={ratings} book={book} />
          {ratings.reviewCount > 0 && <ReviewPages catalogBookId={ratings.catalogBookId} />}
        </>
      )}
    </QueryView>
  );
}
