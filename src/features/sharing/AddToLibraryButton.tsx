import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components';
import { findLibraryCopy } from '@/domain/catalog/findLibraryCopy';
import { type BuildChanges, putRecord } from '@/domain/changes';
import { createBook } from '@/domain/defaults';
import { useAddCatalogBook } from '@/features/catalog/useAddCatalogBook';
import { useCopyFinder } from '@/features/catalog/useCopyFinder';
import { useCommit } from '@/features/common/useCommit';

type BookTitle = Schemas['BookTitle'];

/** Adds a book that has no listed entry. It submits nothing to the catalog. */
function addUnlistedBook({ title, authors }: BookTitle): BuildChanges {
  return ({ books, profile }, { createId, now }) => {
    if (findLibraryCopy(books, { title, authors, isbn: null })) {
      return [];
    }
    const fields = { title, authors, visibility: profile.defaultVisibility, createdAt: now };
    return [putRecord('book', createBook({ ...fields, id: createId(), origin: 'manual' }))];
  };
}

interface AddToLibraryButtonProps {
  book: BookTitle;
  /** Called before the reader's own copy opens. */
  onOpen?(): void;
}

/** Adds another reader's book or a catalog entry, and from then on opens the reader's own copy. */
export function AddToLibraryButton({ book, onOpen }: AddToLibraryButtonProps): ReactNode {
  const { t } = useTranslation(['sharing', 'catalog']);
  const navigation = useNavigation();
  const commit = useCommit();
  const addCatalogBook = useAddCatalogBook();
  const findCopy = useCopyFinder();
  const entry = book.catalogBook;
  const copy = findCopy(entry ? { ...entry, catalogBookId: entry.id } : { ...book, isbn: null });

  if (copy) {
    const openCopy = () => {
      onOpen?.();
      navigation.navigate('Book', { bookId: copy.id });
    };
    return <Button variant="tonal" icon={BookOpen} label={t('openInLibrary')} onPress={openCopy} />;
  }
  const addBook = () =>
    entry
      ? addCatalogBook(entry, { hasToast: true })
      : commit(addUnlistedBook(book), { message: t('catalog:add.added') });
  return <Button icon={Plus} label={t('addToLibrary')} onPress={addBook} />;
}
