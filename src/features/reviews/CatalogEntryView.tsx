import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components';
import type { CatalogEntry } from '@/domain/catalog/addBook';
import { useCopyFinder } from '@/features/catalog/useCopyFinder';
import { PagedList } from '@/features/common/PagedList';
import { BookHeading } from '@/features/sharing/BookHeading';
import { CardListSkeleton } from '@/features/social/CardListSkeleton';
import { useFormat } from '@/i18n/format';

import { type BookRatings, useBookReviews } from './queries';
import { RatingsOverview } from './RatingsOverview';
import { ReviewCard } from './ReviewCard';

/** A catalog entry's details and ratings above its paged reviews. */
export function CatalogEntryView(props: { entry: CatalogEntry; ratings: BookRatings }): ReactNode {
  const { entry, ratings } = props;
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const reviews = useBookReviews(entry.id);
  const copy = useCopyFinder()({ ...entry, catalogBookId: entry.id });
  const caption = [
    entry.genre,
    entry.pageCount && format.formatAmount(entry.pageCount, 'pages'),
    entry.chapterCount && format.formatAmount(entry.chapterCount, 'chapters'),
  ];
  const header = (
    <Column gap="lg">
      <Column gap="xs">
        <BookHeading book={entry} caption={caption.filter(Boolean).join(' · ')} />
        {entry.isbn ? (
          <Text selectable variant="small" color="textMuted" align="center">
            {t('isbn', { isbn: entry.isbn })}
          </Text>
        ) : null}
      </Column>
      <RatingsOverview ratings={{ ...ratings, catalogBookId: entry.id }} book={copy} />
    </Column>
  );
  return (
    <PagedList
      query={reviews}
      keyExtractor={(review) => review.id}
      ListHeaderComponent={header}
      renderItem={({ item }) => <ReviewCard review={item} />}
      skeleton={ratings.reviewCount > 0 && <CardListSkeleton />}
      empty={null}
    />
  );
}
