import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { BackHeader, IconButton, Screen } from '@/components';
import { BookBackdrop } from '@/features/book/BookHero';
import { PendingScreen } from '@/features/common/PendingScreen';
import { useSheet } from '@/features/common/useSheet';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { CatalogEntryView } from '@/features/reviews/CatalogEntryView';
import { useBookRatings } from '@/features/reviews/queries';
import { AddToLibraryButton } from '@/features/sharing/AddToLibraryButton';
import { BookHeadingSkeleton } from '@/features/sharing/BookHeading';
import type { ScreenProps } from '@/screens/ScreenProps';

export function CatalogBookScreen({ route }: ScreenProps<'CatalogBook'>): ReactNode {
  const { catalogBookId } = route.params;
  const { t } = useTranslation('moderation');
  const reportSheet = useSheet();
  const query = useBookRatings(catalogBookId);
  const entry = query.data?.catalogBook;

  if (!query.isSuccess || !entry) {
    const error = query.isSuccess
      ? new ApiError('not_found', `Catalog entry ${catalogBookId} is unlisted.`)
      : query.error;
    return <PendingScreen query={{ ...query, error }} skeleton={<BookHeadingSkeleton />} />;
  }
  const reportButton = (
    <IconButton icon={Flag} label={t('title.catalogBook')} onPress={reportSheet.open} />
  );
  return (
    <Screen
      backdrop={<BookBackdrop book={entry} />}
      header={<BackHeader actions={reportButton} />}
      footer={<AddToLibraryButton book={{ ...entry, catalogBook: entry }} />}
    >
      <CatalogEntryView entry={entry} ratings={query.data} />
      <ReportSheet {...reportSheet.control} targetType="catalogBook" targetId={catalogBookId} />
    </Screen>
  );
}
