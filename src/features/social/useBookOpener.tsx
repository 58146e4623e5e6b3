import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components';
import { useSheet } from '@/features/common/useSheet';
import { AddToLibraryButton } from '@/features/sharing/AddToLibraryButton';
import { BookHeading } from '@/features/sharing/BookHeading';

import type { VisibleBook } from './queries';

/** Opens another reader's book: its catalog entry or, when none is listed, a sheet to add it. */
export function useBookOpener(): { openBook(book: VisibleBook): void; bookSheet: ReactNode } {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [book, setBook] = useState<VisibleBook | null>(null);

  function openBook(opened: VisibleBook): void {
    if (opened.catalogBook) {
      navigation.navigate('CatalogBook', { catalogBookId: opened.catalogBook.id });
    } else {
      setBook(opened);
      sheet.open();
    }
  }

  return {
    openBook,
    bookSheet: book && (
      <Sheet {...sheet.control}>
        <BookHeading book={book} />
        <AddToLibraryButton book={book} onOpen={sheet.close} />
      </Sheet>
    ),
  };
}
