import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Card, Row, Screen, ScrollContent, Text } from '@/components';
import { BookBackdrop } from '@/features/book/BookHero';
import { StatusBadge } from '@/features/common/BookRow';
import { QueryError } from '@/features/common/QueryView';
import { AddToLibraryButton } from '@/features/sharing/AddToLibraryButton';
import { BookHeading, BookHeadingSkeleton } from '@/features/sharing/BookHeading';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { SeeReviewsRow } from '@/features/sharing/SeeReviewsRow';
import { useLinkUrl } from '@/features/sharing/useLinkUrl';
import { useSharedBook } from '@/features/sharing/useSharedItems';
import { ProgressLine } from '@/features/social/ProgressLine';
import type { VisibleBook } from '@/features/social/queries';
import { useFormat } from '@/i18n/format';
import type { ScreenProps } from '@/screens/ScreenProps';

function SharedProgress({ book }: { book: VisibleBook }): ReactNode {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  const { current, total, unit } = book.progress;
  if (!total || current === 0) {
    return (
      <Row justify="center">
        <StatusBadge book={book} />
      </Row>
    );
  }
  const amounts = {
    current: format.formatNumber(current),
    total: format.formatAmount(total, unit),
  };
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="bodyMedium">
          {unit === 'percent' ? t('progressLabel') : t('progressOf', amounts)}
        </Text>
        <StatusBadge book={book} />
      </Row>
      <ProgressLine progress={book.progress} />
    </Card>
  );
}

export function SharedBookScreen({ route }: ScreenProps<'SharedBook'>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation('sharing');
  const coverUri = `${useLinkUrl()('book', token)}/cover`;
  const query = useSharedBook(token);
  const book = query.isSuccess ? query.data : null;
  return (
    <Screen
      backdrop={book && <BookBackdrop book={book} />}
      header={<BackHeader title={t('book.screenTitle')} />}
      footer={book && <AddToLibraryButton book={book} />}
    >
      <ScrollContent>
        {query.isPending && <BookHeadingSkeleton />}
        {query.isError && <QueryError query={query} notFoundState={<NotSharedState />} />}
        {book && (
          <>
            <BookHeading book={book} coverUri={book.coverMediaId ? coverUri : undefined} />
            <SharedProgress book={book} />
            <SeeReviewsRow book={book} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
