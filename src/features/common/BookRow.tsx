import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, type ListRowProps } from '@/components';
import { type DisplayStatus, getDisplayStatus } from '@/domain/library/status';
import type { Book } from '@/domain/records';
import type { Tone } from '@/theme';

import { BookCover, type CoverBook } from './BookCover';
import { useAuthorsText } from './useAuthorsText';

interface BookRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  book: CoverBook;
}

/** The subtitle defaults to the authors. */
export function BookRow({ book, ...row }: BookRowProps): ReactNode {
  const authors = useAuthorsText(book);
  return (
    <ListRow
      title={book.title}
      subtitle={authors}
      leading={<BookCover book={book} width={36} />}
      {...row}
    />
  );
}

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  want: 'info',
  reading: 'accent',
  paused: 'warning',
  finished: 'success',
  abandoned: 'neutral',
};

export function StatusBadge(props: {
  book: Pick<Book, 'status' | 'isPaused' | 'isAbandoned'>;
}): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(props.book);
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
