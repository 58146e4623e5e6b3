import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SearchField, Sheet, type SheetControl, Text } from '@/components';
import { createBookSearch } from '@/domain/library/search';
import type { Book } from '@/domain/records';
import { compareText } from '@/domain/text';
import { useLibrary } from '@/runtime/hooks';

import { BookRow, StatusBadge } from './BookRow';

const MAX_ROW_COUNT = 20;

interface PickerProps {
  onPick(book: Book): unknown;
  /** Limits the books on offer. Pass a stable function. */
  filter?: (book: Book) => boolean;
}

function compareByRelevance(left: Book, right: Book): number {
  return (
    Number(right.status === 'reading') - Number(left.status === 'reading') ||
    compareText(right.createdAt, left.createdAt)
  );
}

function BookPicker({ onPick, filter }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const books = useLibrary((data) => data.books);
  const [query, setQuery] = useState('');
  const searchBooks = useMemo(() => {
    const offered = [...books.values()].filter((book) => filter?.(book) ?? true);
    return createBookSearch(offered.sort(compareByRelevance));
  }, [books, filter]);
  const matches = searchBooks(query);

  return (
    <>
      <SearchField label={t('bookPicker.search')} value={query} onChangeText={setQuery} />
      <ListGroup>
        {matches.slice(0, MAX_ROW_COUNT).map((book) => (
          <BookRow
            key={book.id}
            book={book}
            badge={<StatusBadge book={book} />}
            onPress={() => onPick(book)}
          />
        ))}
      </ListGroup>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text variant="small" color="textMuted" align="center">
          {t(matches.length === 0 ? 'bookPicker.noMatch' : 'bookPicker.refine')}
        </Text>
      )}
    </>
  );
}

/** Picks one book of the library and closes. `children` come before the search field. */
export function BookPickerSheet(
  props: SheetControl & PickerProps & { title?: string; children?: ReactNode },
): ReactNode {
  const { onPick, filter, title, children, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={title ?? t('bookPicker.title')}>
      {children}
      <BookPicker
        filter={filter}
        onPick={(book) => {
          onPick(book);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
