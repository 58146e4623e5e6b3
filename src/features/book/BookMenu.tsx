import { useNavigation } from '@react-navigation/native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuSheet } from '@/components';
import { removeRecord, restoreRecord, updateBook } from '@/domain/changes';
import type { Book } from '@/domain/records';
import { useCommit } from '@/features/common/useCommit';
import { useSheet } from '@/features/common/useSheet';
import { ImageSourceSheet } from '@/features/media/ImageSourceSheet';

export function BookMenu({
  book,
  onChangeStatus,
}: {
  book: Book;
  onChangeStatus(): void;
}): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const navigation = useNavigation();
  const commit = useCommit();
  const menu = useSheet();
  const coverSheet = useSheet();

  const setCover = (coverMediaId: string | null) =>
    commit(updateBook(book.id, { coverMediaId }), {
      message: t('coverChanged'),
      undo: updateBook(book.id, { coverMediaId: book.coverMediaId }),
    });

  function removeBook(): void {
    navigation.goBack();
    void commit(() => [removeRecord('book', book.id)], {
      message: t('removed', { title: book.title }),
      undo: () => [restoreRecord('book', book.id)],
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={menu.open} />
      <MenuSheet
        {...menu.control}
        items={[
          { label: t('changeStatus'), icon: BookMarked, onPress: onChangeStatus },
          {
            label: t('editDetails'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditBook', { bookId: book.id }),
          },
          { label: t('changeCover'), icon: ImageIcon, onPress: coverSheet.open },
          { label: t('remove'), icon: Trash, tone: 'error', onPress: removeBook },
        ]}
      />
      <ImageSourceSheet
        {...coverSheet.control}
        purpose="cover"
        onPick={setCover}
        onRemove={book.coverMediaId ? () => setCover(null) : undefined}
      />
    </>
  );
}
