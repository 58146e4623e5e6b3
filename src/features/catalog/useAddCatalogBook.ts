import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { addCatalogBook, type CatalogEntry } from '@/domain/catalog/addBook';
import { findLibraryCopy } from '@/domain/catalog/findLibraryCopy';
import { removeRecord } from '@/domain/changes';
import { useCommit } from '@/features/common/useCommit';
import { useServices } from '@/runtime/hooks';

interface AddOptions {
  /** Confirms a new copy with a toast that offers undo. */
  hasToast?: boolean;
}

type AddCatalogBook = (entry: CatalogEntry, options?: AddOptions) => Promise<string | null>;

/** Resolves to the id of the reader's existing or new copy, or to null when the write failed. */
export function useAddCatalogBook(): AddCatalogBook {
  const { t } = useTranslation('catalog');
  const { createId } = useServices();
  const commit = useCommit();
  const showToast = useToast();

  return async (entry, { hasToast = false } = {}) => {
    const newId = createId();
    let bookId = newId;
    // The lookup runs inside the commit, so that a double tap adds one copy.
    const isSaved = await commit((data, context) => {
      bookId = findLibraryCopy(data.books, { ...entry, catalogBookId: entry.id })?.id ?? newId;
      return bookId === newId ? addCatalogBook(newId, entry)(data, context) : [];
    });
    if (isSaved && hasToast && bookId === newId) {
      const onUndo = () => commit(() => [removeRecord('book', newId)]);
      showToast({ message: t('add.added'), onUndo });
    }
    return isSaved ? bookId : null;
  };
}
