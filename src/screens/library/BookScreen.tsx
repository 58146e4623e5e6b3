import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, IconButton, Screen, ScrollContent, SegmentedControl } from '@/components';
import { BookAnnotationsTab } from '@/features/annotations/BookAnnotationsTab';
import { BookDetailsTab } from '@/features/book/BookDetailsTab';
import { BookBackdrop, BookHero } from '@/features/book/BookHero';
import { BookMenu } from '@/features/book/BookMenu';
import { RemovedBookScreen } from '@/features/common/RemovedBookScreen';
import { useSheet } from '@/features/common/useSheet';
import { BookActions } from '@/features/planning/BookActions';
import { BookPlanTab } from '@/features/planning/BookPlanTab';
import { StatusSheet } from '@/features/progress/StatusSheet';
import { BookReviewsTab } from '@/features/reviews/BookReviewsTab';
import { ShareBookSheet } from '@/features/sharing/ShareBookSheet';
import { useBook } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

const TABS = ['plan', 'annotations', 'details', 'reviews'] as const;
export type BookTab = (typeof TABS)[number];

/** The scroll offset at which the hero's title has left the screen. */
const TITLE_OFFSET = 130;

function BookDetail({ params }: Pick<ScreenProps<'Book'>['route'], 'params'>): ReactNode {
  const { t } = useTranslation('book');
  const book = useBook(params.bookId);
  const [tab, setTab] = useState(TABS.find((name) => name === params.tab) ?? 'plan');
  const [isScrolled, setScrolled] = useState(false);
  const statusSheet = useSheet();
  const shareSheet = useSheet();

  if (!book) {
    return <RemovedBookScreen />;
  }
  const actions = (
    <>
      <IconButton icon={Share} label={t('shareLink')} onPress={shareSheet.open} />
      <BookMenu book={book} onChangeStatus={statusSheet.open} />
    </>
  );
  return (
    <Screen
      backdrop={<BookBackdrop book={book} />}
      header={<BackHeader title={isScrolled ? book.title : undefined} actions={actions} />}
      footer={<BookActions book={book} />}
    >
      <ScrollContent
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TITLE_OFFSET)}
      >
        <BookHero book={book} onPressStatus={statusSheet.open} />
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'plan' && <BookPlanTab book={book} />}
        {tab === 'annotations' && <BookAnnotationsTab book={book} />}
        {tab === 'details' && <BookDetailsTab book={book} onShare={shareSheet.open} />}
        {tab === 'reviews' && <BookReviewsTab book={book} />}
      </ScrollContent>
      <StatusSheet {...statusSheet.control} book={book} />
      <ShareBookSheet {...shareSheet.control} book={book} />
    </Screen>
  );
}

export function BookScreen({ route: { params } }: ScreenProps<'Book'>): ReactNode {
  // A link or an alert reuses the open screen, whose tab, scroll offset and sheets must not persist.
  return <BookDetail key={`${params.bookId}-${params.tab}`} params={params} />;
}
