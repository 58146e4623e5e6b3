import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/components';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';

interface BookHeadingProps {
  book: Book;
  title: string;
  description: string;
}

/** The heading of a sheet that is about one book. */
export function BookHeading({ book, title, description }: BookHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <BookCover book={book} width={48} />
      <Column fill>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={5}>
          {description}
        </Text>
      </Column>
    </Row>
  );
}
