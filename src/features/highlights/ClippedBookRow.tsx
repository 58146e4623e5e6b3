import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components';
import type { Target } from '@/domain/highlights/matchBooks';
import type { BookPreview } from '@/domain/highlights/previewHighlights';
import { BookCover } from '@/features/common/BookCover';
import { useLibrary } from '@/runtime/hooks';
import type { Tone } from '@/theme';

const TONES: Record<Target['kind'], Tone> = {
  existing: 'success',
  create: 'info',
  skip: 'neutral',
};

export function ClippedBookRow({
  preview,
  onPress,
}: {
  preview: BookPreview;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation('highlights');
  const { book, target, newClippings } = preview;
  const match = useLibrary((data) =>
    target.kind === 'existing' ? data.books.get(target.bookId) : undefined,
  );
  const count = target.kind === 'skip' ? book.clippings.length : newClippings.length;
  const clippings = count > 0 ? t('preview.clippings', { count }) : t('preview.nothingNew');
  return (
    <ListRow
      title={book.title}
      leading={<BookCover book={match ?? book} width={36} />}
      subtitle={
        match && match.title !== book.title
          ? t('preview.goesTo', { clippings, title: match.title })
          : clippings
      }
      badge={<Badge tone={TONES[target.kind]} label={t(`targets.${target.kind}`)} />}
      trailing={null}
      onPress={onPress}
    />
  );
}
