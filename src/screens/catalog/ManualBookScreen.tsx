import BookCopy from 'lucide-react-native/icons/book-copy';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Banner, Button, Screen, ScrollContent } from '@/components';
import { addManualBook } from '@/domain/catalog/addBook';
import { normalizeIsbn } from '@/domain/import/isbn';
import type { Edition } from '@/domain/records';
import {
  ClassificationFields,
  CoverField,
  LengthFields,
  TitleFields,
} from '@/features/catalog/BookFields';
import { useBookForm } from '@/features/catalog/useBookForm';
import { useDuplicateBook } from '@/features/catalog/useDuplicateBook';
import { useCommit } from '@/features/common/useCommit';
import { useDiscardGuard } from '@/features/common/useDiscardGuard';
import { useServices } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

export function ManualBookScreen({ route, navigation }: ScreenProps<'ManualBook'>): ReactNode {
  const { t } = useTranslation('catalog');
  const commit = useCommit();
  const [bookId] = useState(useServices().createId);
  // The parameter is the text of a search, which can be an ISBN.
  const title = route.params?.title ?? '';
  const isbn = normalizeIsbn(title);
  const form = useBookForm(isbn ? { isbn } : { title });
  const guard = useDiscardGuard(form.formState.isDirty);
  const copy = useDuplicateBook(form);
  const duplicate = copy?.id === bookId ? undefined : copy;

  async function save(edition: Edition): Promise<void> {
    if (await commit(addManualBook(bookId, edition), { message: t('add.added') })) {
      guard.allowLeaving();
      navigation.replace('Book', { bookId });
    }
  }

  return (
    <Screen
      header={<BackHeader title={t('manual.title')} />}
      footer={
        <Button
          label={t(duplicate ? 'manual.saveDuplicate' : 'manual.save')}
          isPending={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(save)()}
        />
      }
    >
      <ScrollContent>
        <Banner icon={Globe} message={t('manual.catalogNotice')} />
        <CoverField form={form} />
        <TitleFields form={form} />
        {duplicate && (
          <Banner
            tone="warning"
            icon={BookCopy}
            title={t('add.inLibrary')}
            message={t('manual.duplicateMessage', { title: duplicate.title })}
            action={{
              label: t('manual.openCopy'),
              onPress: () => navigation.navigate('Book', { bookId: duplicate.id }),
            }}
          />
        )}
        <LengthFields form={form} />
        <ClassificationFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
