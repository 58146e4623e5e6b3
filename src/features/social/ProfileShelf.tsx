import Library from 'lucide-react-native/icons/library';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
  useContentLayout,
  useIsLargeText,
} from '@/components';
import { getDisplayStatus } from '@/domain/library/status';
import type { BookStatus } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { PagedList } from '@/features/common/PagedList';
import { spacing } from '@/theme';

import { ProgressLine } from './ProgressLine';
import { type ProfileScope, useReaderBooks, type VisibleBook } from './queries';
import { useBookOpener } from './useBookOpener';

const PREFERRED_COLUMN_WIDTH = 130;

function ShelfBook({ book, width }: { book: VisibleBook; width: number }): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(book);
  return (
    <Column gap="sm" style={{ width }}>
      <BookCover book={book} width={width} />
      <Column>
        <Text variant="label" numberOfLines={1}>
          {book.title}
        </Text>
        {status === 'reading' ? (
          <ProgressLine progress={book.progress} />
        ) : (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {status === book.status ? book.authors[0] : t(`status.${status}`)}
          </Text>
        )}
      </Column>
    </Column>
  );
}

interface ProfileShelfProps {
  scope: ProfileScope;
  status: BookStatus;
  header: ReactElement;
}

export function ProfileShelf({ scope, status, header }: ProfileShelfProps): ReactNode {
  const { t } = useTranslation('social');
  const query = useReaderBooks(scope, status);
  const { openBook, bookSheet } = useBookOpener();
  const { contentWidth } = useContentLayout();
  const minColumnCount = useIsLargeText() ? 2 : 3;
  const columnCount = Math.max(minColumnCount, Math.floor(contentWidth / PREFERRED_COLUMN_WIDTH));
  const width = (contentWidth - spacing.md * (columnCount - 1)) / columnCount;
  // The list's cells are equally wide, so each column takes a growing share of the gaps.
  const getIndent = (index: number) => ((index % columnCount) * spacing.md) / columnCount;

  return (
    <>
      <PagedList
        query={query}
        numColumns={columnCount}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <Touchable
            style={{ paddingLeft: getIndent(index), paddingBottom: spacing.lg }}
            onPress={() => openBook(item)}
          >
            <ShelfBook book={item} width={width} />
          </Touchable>
        )}
        skeleton={
          <Skeleton>
            <Row gap="md">
              {Array.from({ length: columnCount }, (_, index) => (
                <SkeletonBlock key={index} width={width} height={width * 1.5} />
              ))}
            </Row>
          </Skeleton>
        }
        empty={
          <EmptyState
            icon={Library}
            tone="neutral"
            title={t('reader.emptyShelf')}
            message={scope.audience && t('reader.ownEmptyMessage')}
          />
        }
      />
      {bookSheet}
    </>
  );
}
