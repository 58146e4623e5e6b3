import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Sheet, type SheetControl, Text } from '@/components';
import type { Book } from '@/domain/records';
import { BookRow, StatusBadge } from '@/features/common/BookRow';
import { useAccount } from '@/runtime/hooks';

import { createBookLink } from './linkRequests';
import { ShareLinkPanel } from './ShareLinkPanel';
import { useLinkMutation, useRevokeLink } from './useLinks';
import { useLinkUrl } from './useLinkUrl';

export function ShareBookSheet({ book, ...sheet }: SheetControl & { book: Book }): ReactNode {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const getLinkUrl = useLinkUrl();
  const create = useLinkMutation(() => createBookLink(account, book.id));
  const revoke = useRevokeLink({ kind: 'book', targetId: book.id });
  return (
    <Sheet {...sheet} title={t('book.title')}>
      <ListGroup>
        <BookRow book={book} badge={<StatusBadge book={book} />} />
      </ListGroup>
      <Text color="textMuted">{t('book.explanation')}</Text>
      <ShareLinkPanel
        url={book.shareToken === null ? null : getLinkUrl('book', book.shareToken)}
        title={book.title}
        isPending={create.isPending || revoke.isPending}
        onCreate={create.mutate}
        onRevoke={revoke.mutate}
      />
    </Sheet>
  );
}
