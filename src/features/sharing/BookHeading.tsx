import type { ReactNode } from 'react';

import { Column, Cover, Skeleton, SkeletonBlock, Text } from '@/components';
import { BookCover, type CoverBook } from '@/features/common/BookCover';
import { useAuthorsText } from '@/features/common/useAuthorsText';
import { radii } from '@/theme';

const COVER_WIDTH = 132;

interface BookHeadingProps {
  book: CoverBook;
  caption?: string;
  /** Where the cover image is served, for a book that only a link reveals. */
  coverUri?: string;
}

/** A centred cover, title and authors, for a book that is not the reader's own. */
export function BookHeading({ book, caption, coverUri }: BookHeadingProps): ReactNode {
  const authors = useAuthorsText(book);
  return (
    <Column align="center" gap="lg">
      {coverUri ? (
        <Cover book={book} width={COVER_WIDTH} imageUri={coverUri} />
      ) : (
        <BookCover book={book} width={COVER_WIDTH} />
      )}
      <Column gap="xs">
        {caption ? (
          <Text variant="caption" align="center">
            {caption}
          </Text>
        ) : null}
        <Text variant="title" role="heading" align="center" numberOfLines={6}>
          {book.title}
        </Text>
        <Text color="textMuted" align="center" numberOfLines={3}>
          {authors}
        </Text>
      </Column>
    </Column>
  );
}

export function BookHeadingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column align="center" gap="md">
        <SkeletonBlock width={COVER_WIDTH} height={COVER_WIDTH * 1.5} />
        <SkeletonBlock width="55%" height={22} />
        <SkeletonBlock width="35%" />
      </Column>
      <SkeletonBlock height={110} radius={radii.card} />
    </Skeleton>
  );
}
