import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components';

import { AddToLibraryButton } from './AddToLibraryButton';

/** The footer of a screen that a book or card link opened. */
export function SharedBookActions({ book }: { book: Schemas['BookTitle'] }): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { catalogBook } = book;
  return (
    <>
      <AddToLibraryButton book={book} />
      {catalogBook && (
        <Button
          variant="secondary"
          label={t('seeReviews')}
          onPress={() => navigation.navigate('CatalogBook', { catalogBookId: catalogBook.id })}
        />
      )}
    </>
  );
}
