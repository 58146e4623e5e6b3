import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow } from '@/components';

/** Leads to the catalog entry of a shared book. Renders nothing when none is listed. */
export function SeeReviewsRow({ book }: { book: Schemas['BookTitle'] }): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { catalogBook } = book;
  return (
    catalogBook && (
      <ListGroup>
        <ListRow
          icon={Star}
          tone="warning"
          title={t('seeReviews')}
          onPress={() => navigation.navigate('CatalogBook', { catalogBookId: catalogBook.id })}
        />
      </ListGroup>
    )
  );
}
