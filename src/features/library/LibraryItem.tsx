import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, RatingStars, Text, Touchable, useIsLargeText } from '@/components';
import { getDisplayStatus, getProgressFraction } from '@/domain/library/status';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { BookRow } from '@/features/common/BookRow';
import { useFormat } from '@/i18n/format';
import { useLibrary } from '@/runtime/hooks';

/** The one fact that matters most for the book's status, if it is known. */
function useBookFact(book: Book): string | null {
  const { t } = useTranslation(['library', 'common']);
  const format = useFormat();
  const dueDate = useLibrary((data) => data.plans.get(book.id)?.schedule?.milestones.at(-1)?.date);
  const status = getDisplayStatus(book);

  if (status === 'paused' || status === 'abandoned') {
    return t(`common:status.${status}`);
  }
  if (status === 'finished') {
    return book.finishedAt && format.formatDate(book.finishedAt, 'withYear');
  }
  if (dueDate) {
    return t('due', { date: format.formatDate(dueDate, 'dayMonth') });
  }
  if (status === 'reading') {
    return t('noPlan');
  }
  return book.pageCount === null ? null : format.formatAmount(book.pageCount, 'pages');
}

export function LibraryTile({ book, width }: { book: Book; width: number }): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const subtitle = useBookFact(book) ?? book.authors[0] ?? '';
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <Touchable
      aria-label={`${book.title}, ${subtitle}`}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
    >
      <Column gap="sm" style={{ width }}>
        <BookCover book={book} width={width} />
        {book.status === 'reading' && (
          <ProgressBar
            key={book.id}
            label={t('progress', { title: book.title })}
            fraction={getProgressFraction(book)}
          />
        )}
        <Column>
          <Text variant="label" numberOfLines={1}>
            {book.title}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
          {book.rating !== null && <RatingStars rating={book.rating} size={12} />}
        </Column>
      </Column>
    </Touchable>
  );
}

export function LibraryRow({ book }: { book: Book }): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  const fact = useBookFact(book);
  const percent = Math.floor(getProgressFraction(book) * 100);
  return (
    <BookRow
      book={book}
      subtitle={[book.authors[0], fact].filter(Boolean).join(' · ')}
      value={book.status === 'reading' ? format.formatAmount(percent, 'percent') : undefined}
      badge={book.rating === null ? undefined : <RatingStars rating={book.rating} size={12} />}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
    />
  );
}
