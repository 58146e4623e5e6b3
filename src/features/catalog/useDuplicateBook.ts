import { useWatch } from 'react-hook-form';

import { normalizeIsbn } from '@/domain/import/isbn';
import type { Book } from '@/domain/records';

import { parseAuthors } from './bookFormSchema';
import type { BookForm } from './useBookForm';
import { useCopyFinder } from './useCopyFinder';

/** The book of the library that the form currently describes, if any. */
export function useDuplicateBook({ control }: BookForm): Book | undefined {
  const [title, authors, isbn] = useWatch({ control, name: ['title', 'authors', 'isbn'] });
  const findCopy = useCopyFinder();
  return findCopy({
    title: title.trim(),
    authors: parseAuthors(authors),
    isbn: normalizeIsbn(isbn),
  });
}
