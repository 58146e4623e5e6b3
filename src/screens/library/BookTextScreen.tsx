import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, ListGroup, Screen, ScrollContent, TextField } from '@/components';
import { updateBook } from '@/domain/changes';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { BookRow } from '@/features/common/BookRow';
import { RemovedBookScreen } from '@/features/common/RemovedBookScreen';
import { useCommit } from '@/features/common/useCommit';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { useFormat } from '@/i18n/format';
import { useBook } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

/** Edits the notes or the private review of a book. */
export function BookTextScreen({ route, navigation }: ScreenProps<'BookText'>): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const format = useFormat();
  const commit = useCommit();
  const { bookId } = route.params;
  const field = route.params.field === 'review' ? 'review' : 'notes';
  const book = useBook(bookId);
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? book?.[field] ?? '';
  const guard = useDiscardGuard(book !== undefined && text !== book[field]);
  const isTooLong = text.length > MAX_TEXT_LENGTH;

  async function save(): Promise<void> {
    const feedback = { message: t(`${field}.saved`) };
    if (await commit(updateBook(bookId, { [field]: text.trim() }), feedback)) {
      guard.allowLeaving();
      navigation.goBack();
    }
  }

  if (!book) {
    return <RemovedBookScreen />;
  }
  return (
    <Screen
      header={<BackHeader title={t(`${field}.title`)} />}
      footer={<Button label={t('common:actions.save')} disabled={isTooLong} onPress={save} />}
    >
      <ScrollContent>
        <ListGroup>
          <BookRow book={book} />
        </ListGroup>
        <TextField
          multiline
          isLabelHidden
          autoFocus={book[field] === ''}
          label={t(`${field}.title`)}
          placeholder={t(`${field}.placeholder`)}
          hint={t('onlyYou')}
          error={
            isTooLong ? t('tooLong', { limit: format.formatNumber(MAX_TEXT_LENGTH) }) : undefined
          }
          value={text}
          onChangeText={setDraft}
          style={{ minHeight: 220 }}
        />
      </ScrollContent>
    </Screen>
  );
}
