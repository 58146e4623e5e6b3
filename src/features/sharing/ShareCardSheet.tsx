import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type SheetControl, Text } from '@/components';
import { useAccount, useLibrary } from '@/runtime/hooks';

import { createCardLink } from './linkRequests';
import { OnlineLinkPanel } from './OnlineLinkPanel';
import { useLinkMutation } from './useLinks';

interface ShareCardSheetProps extends SheetControl {
  annotationId: string;
  /** Renders the card into the media store. Resolves to its media id. */
  saveCardImage(): Promise<string>;
}

export function ShareCardSheet(props: ShareCardSheetProps): ReactNode {
  const { annotationId, saveCardImage, ...sheet } = props;
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const bookTitle = useLibrary(
    ({ annotations, books }) => books.get(annotations.get(annotationId)?.bookId ?? '')?.title ?? '',
  );
  const publishCard = async () => createCardLink(account, annotationId, await saveCardImage());
  const create = useLinkMutation(publishCard);
  const update = useLinkMutation(publishCard, t('card.updated'));
  return (
    <Sheet {...sheet} title={t('card.title')}>
      <Text color="textMuted">{t('card.explanation')}</Text>
      <OnlineLinkPanel
        kind="card"
        targetId={annotationId}
        title={t('card.linkTitle', { title: bookTitle })}
        isCreating={create.isPending}
        onCreate={create.mutate}
      >
        <Button
          variant="link"
          label={t('card.update')}
          isPending={update.isPending}
          onPress={() => update.mutate()}
        />
      </OnlineLinkPanel>
    </Sheet>
  );
}
