import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  SearchField,
  Section,
  Sheet,
  type SheetControl,
  SkeletonList,
  Text,
} from '@/components';
import { pickEdition } from '@/domain/catalog/addBook';
import type { LinkedEdition } from '@/domain/catalog/findLibraryCopy';
import { createBookSearch } from '@/domain/library/search';
import { compareText } from '@/domain/text';
import { BookRow } from '@/features/common/BookRow';
import { QueryErrorBanner } from '@/features/common/QueryErrorBanner';
import { useLibrary } from '@/runtime/hooks';

import { MAX_QUERY_LENGTH, useCatalogSearch } from './useCatalogSearch';

const MAX_LIBRARY_ROW_COUNT = 6;

interface PickerProps {
  onPick(edition: LinkedEdition): void;
}

function CatalogChoices(props: PickerProps & { query: string; excludedIds: unknown[] }): ReactNode {
  const { t } = useTranslation('catalog');
  const search = useCatalogSearch(props.query);

  if (search.isError) {
    return <QueryErrorBanner query={search} />;
  }
  if (search.isPending) {
    return <SkeletonList rowCount={2} />;
  }
  const entries = search.data.filter(({ id }) => !props.excludedIds.includes(id));
  return entries.length === 0 ? (
    <Text variant="small" color="textMuted">
      {t('picker.noMatch')}
    </Text>
  ) : (
    <ListGroup>
      {entries.map((entry) => (
        <BookRow
          key={entry.id}
          book={entry}
          onPress={() => props.onPick({ ...pickEdition(entry), catalogBookId: entry.id })}
        />
      ))}
    </ListGroup>
  );
}

function EditionPicker({ onPick }: PickerProps): ReactNode {
  const { t } = useTranslation('catalog');
  const books = useLibrary((data) => data.books);
  const [query, setQuery] = useState('');
  const searchBooks = useMemo(() => {
    const newestFirst = [...books.values()].sort((left, right) =>
      compareText(right.createdAt, left.createdAt),
    );
    return createBookSearch(newestFirst);
  }, [books]);
  const copies = searchBooks(query).slice(0, MAX_LIBRARY_ROW_COUNT);

  return (
    <>
      <SearchField
        label={t('add.search')}
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {copies.length > 0 && (
        <Section title={t('picker.library')}>
          <ListGroup>
            {copies.map((book) => (
              <BookRow
                key={book.id}
                book={book}
                onPress={() => onPick({ ...pickEdition(book), catalogBookId: book.catalogBookId })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('add.results')}>
        {query.trim() === '' ? (
          <Text variant="small" color="textMuted">
            {t('picker.hint')}
          </Text>
        ) : (
          <CatalogChoices
            query={query}
            excludedIds={copies.map((book) => book.catalogBookId)}
            onPick={onPick}
          />
        )}
      </Section>
    </>
  );
}

/** Picks one book from the library or the catalog, and closes. */
export function EditionPickerSheet({ onPick, ...sheet }: SheetControl & PickerProps): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <Sheet {...sheet} title={t('picker.title')}>
      <EditionPicker
        onPick={(edition) => {
          onPick(edition);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
