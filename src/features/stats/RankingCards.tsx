import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Text } from '@/components';
import type { Book } from '@/domain/records';
import { rankBooks } from '@/domain/stats/ranking';
import { BookCover } from '@/features/common/BookCover';

import { StatsCard } from './StatsCard';

const TOP_COUNT = 5;

export function TopGenresCard({ books }: { books: Book[] }): ReactNode {
  const { t } = useTranslation('stats');
  const { entries, unknownCount } = rankBooks(books, (book) => book.genre);
  return (
    <StatsCard
      title={t('genres.title')}
      note={unknownCount > 0 && t('genres.unknown', { count: unknownCount })}
    >
      {entries.slice(0, TOP_COUNT).map((entry) => (
        <Column key={entry.name} gap="xs">
          <Row gap="md" justify="space-between">
            <Text numberOfLines={1} style={{ flexShrink: 1 }}>
              {entry.name}
            </Text>
            <Text variant="small" color="textMuted">
              {t('books', { count: entry.books.length })}
            </Text>
          </Row>
          <ProgressBar
            label={entry.name}
            fraction={entry.books.length / entries[0]!.books.length}
          />
        </Column>
      ))}
    </StatsCard>
  );
}

export function TopAuthorsCard({ books }: { books: Book[] }): ReactNode {
  const { t } = useTranslation('stats');
  const { entries, unknownCount } = rankBooks(books, (book) => book.authors[0] ?? null);
  return (
    <StatsCard
      title={t('authors.title')}
      note={unknownCount > 0 && t('authors.unknown', { count: unknownCount })}
    >
      {entries.slice(0, TOP_COUNT).map((entry) => (
        <Row key={entry.name} gap="md">
          <BookCover book={entry.books[0]!} width={36} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {entry.name}
            </Text>
            <Text variant="small" color="textMuted">
              {t('books', { count: entry.books.length })}
            </Text>
          </Column>
        </Row>
      ))}
    </StatsCard>
  );
}
