import type { ReactNode } from 'react';

import { EditBookForm } from '@/features/catalog/EditBookForm';
import { RemovedBookScreen } from '@/features/common/RemovedBookScreen';
import { useBook } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function EditBookScreen({ route }: ScreenProps<'EditBook'>): ReactNode {
  const book = useBook(route.params.bookId);
  return book ? <EditBookForm book={book} /> : <RemovedBookScreen />;
}
