import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/components';
import { updateBook } from '@/domain/changes';
import type { Book } from '@/domain/records';
import { useCommit } from '@/features/common/useCommit';
import { useSheet } from '@/features/common/useSheet';

import { useIsPending } from './syncState';
import { useVisibilityOptions, VISIBILITY_ICONS } from './useVisibilityOptions';

export function BookVisibilityRow({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('social');
  const commit = useCommit();
  const sheet = useSheet();
  const options = useVisibilityOptions();
  const isPending = useIsPending('book', book.id, 'visibility');
  return (
    <>
      <ListRow
        icon={VISIBILITY_ICONS[book.visibility]}
        tone={isPending ? 'warning' : 'accent'}
        title={t('visibility.row')}
        subtitle={isPending ? t('pending') : undefined}
        value={t(`visibility.${book.visibility}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.control}
        title={t('visibility.title')}
        options={options}
        value={book.visibility}
        onChange={(visibility) => commit(updateBook(book.id, { visibility }))}
      />
    </>
  );
}
