import { useMemo } from 'react';

import { createCopyFinder } from '@/domain/catalog/findLibraryCopy';
import { useLibrary } from '@/runtime/hooks';

export function useCopyFinder(): ReturnType<typeof createCopyFinder> {
  const books = useLibrary((data) => data.books);
  return useMemo(() => createCopyFinder(books), [books]);
}
