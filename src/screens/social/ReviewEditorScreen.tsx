import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonBlock } from '@/components';
import type { Book } from '@/domain/records';
import { PendingScreen } from '@/features/common/PendingScreen';
import { RemovedBookScreen } from '@/features/common/RemovedBookScreen';
import { ReviewForm } from '@/features/reviews/ReviewForm';
import { useEntryRatings } from '@/features/reviews/useEntryRatings';
import { useBook } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';
import { radii } from '@/theme';

const SKELETON_HEIGHTS = [84, 160, 190];

function ReviewEditor({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('reviews');
  const query = useEntryRatings(book);
  // The form stays through a failed refetch, so that typed text is not lost.
  if (query.data) {
    return <ReviewForm book={book} ratings={query.data} />;
  }
  const skeleton = (
    <Skeleton>
      {SKELETON_HEIGHTS.map((height) => (
        <SkeletonBlock key={height} height={height} radius={radii.tile} />
      ))}
    </Skeleton>
  );
  return <PendingScreen title={t('editor.title')} query={query} skeleton={skeleton} />;
}

export function ReviewEditorScreen({ route }: ScreenProps<'ReviewEditor'>): ReactNode {
  const book = useBook(route.params.bookId);
  return book ? <ReviewEditor book={book} /> : <RemovedBookScreen />;
}
