import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FLOATING_BUTTON_SIZE, ListContent, ListItemFrame, useContentLayout } from '@/components';
import type { Book } from '@/domain/records';
import { spacing } from '@/theme';

import { LibraryRow, LibraryTile } from './LibraryItem';

export const LAYOUTS = ['grid', 'list'] as const;
export type Layout = (typeof LAYOUTS)[number];

const TILE_WIDTH = 120;
const GAP = spacing.md;

interface ShelfProps {
  books: Book[];
  layout: Layout;
  header: ReactElement | null;
  empty: ReactElement;
}

export function Shelf({ books, layout, header, empty }: ShelfProps): ReactNode {
  const { contentWidth, padding } = useContentLayout();
  const { fontScale } = useWindowDimensions();
  const columnCount =
    layout === 'list'
      ? 1
      : Math.max(2, Math.round(contentWidth / (TILE_WIDTH * Math.sqrt(fontScale))));
  const tileWidth = (contentWidth - GAP * (columnCount - 1)) / columnCount;

  function renderBook({ item, index }: { item: Book; index: number }): ReactElement {
    if (layout === 'list') {
      return (
        <ListItemFrame index={index} count={books.length}>
          <LibraryRow book={item} />
        </ListItemFrame>
      );
    }
    // The list gives each column an equal width, so the gaps are spread over the columns.
    const paddingLeft = ((index % columnCount) * GAP) / columnCount;
    return (
      <View style={{ paddingLeft, paddingBottom: spacing.xl }}>
        <LibraryTile book={item} width={tileWidth} />
      </View>
    );
  }

  return (
    <ListContent
      key={columnCount}
      data={books}
      numColumns={columnCount}
      keyExtractor={(book) => book.id}
      renderItem={renderBook}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingBottom: padding.paddingBottom + FLOATING_BUTTON_SIZE }}
    />
  );
}
