import type { ReactNode } from 'react';

import { Cover, type CoverSubject } from '@/components';
import { useMediaUri } from '@/features/media/useMediaUri';

export type CoverBook = CoverSubject & { coverMediaId?: string | null };

/** The book's cover image, or its generated cover. */
export function BookCover({ book, width }: { book: CoverBook; width: number }): ReactNode {
  return <Cover book={book} width={width} imageUri={useMediaUri(book.coverMediaId ?? null)} />;
}
