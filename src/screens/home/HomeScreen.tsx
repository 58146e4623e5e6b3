import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListGroup,
  Screen,
  ScrollContent,
  Section,
  TabHeader,
  useIsLargeText,
} from '@/components';
import { getClubDay } from '@/domain/calendar/items';
import { selectHomeData } from '@/domain/home/selectHomeData';
import { QuoteOfTheDayCard } from '@/features/annotations/QuoteOfTheDayCard';
import { CalendarItemRow } from '@/features/calendar/CalendarItemRow';
import { ClubReplanOffers } from '@/features/clubs/ClubReplanOffers';
import { BooksInProgress } from '@/features/home/BooksInProgress';
import { HowItWorks } from '@/features/home/HowItWorks';
import { TodayCard } from '@/features/home/TodayCard';
import { WantListPreview } from '@/features/home/WantListPreview';
import { FirstBookPrompt } from '@/features/library/FirstBookPrompt';
import { CatchUpCard } from '@/features/planning/CatchUpCard';
import { SyncIndicator } from '@/features/sync/SyncIndicator';
import { useFormat } from '@/i18n/format';
import { useLibrary, useToday } from '@/runtime/hooks';
import type { TabScreenProps } from '@/screens/ScreenProps';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const data = useLibrary((state) => state);
  const home = useMemo(() => selectHomeData(data, today), [data, today]);
  const hasBooks = data.books.size > 0;
  const nextDate = home.nextMilestones[0]?.date;
  const listedMilestones = nextDate ? home.nextMilestones : home.milestones;

  const actions = (
    <>
      <SyncIndicator />
      {hasBooks && (
        <IconButton
          icon={PenLine}
          label={t('addAnnotation')}
          onPress={() => navigation.navigate('AnnotationEditor')}
        />
      )}
    </>
  );
  const openCalendar = {
    label: t('calendar'),
    onPress: () => navigation.navigate('Calendar', { date: undefined }),
  };

  return (
    <Screen
      header={
        <TabHeader
          caption={format.formatDate(today, isLargeText ? undefined : 'long')}
          title={t('title')}
          actions={actions}
        />
      }
    >
      <ScrollContent>
        {hasBooks ? <TodayCard home={home} /> : <FirstBookPrompt />}
        <CatchUpCard />
        {listedMilestones.length > 0 && (
          <Section
            title={
              nextDate
                ? t('upNext', { date: format.formatRelativeDate(nextDate, today) })
                : t('milestones')
            }
            action={openCalendar}
          >
            <ListGroup>
              {listedMilestones.map((item) => (
                <CalendarItemRow key={item.book.id} item={item} />
              ))}
            </ListGroup>
          </Section>
        )}
        <ClubReplanOffers />
        {home.booksInProgress.length > 0 && <BooksInProgress books={home.booksInProgress} />}
        {home.summary.state === 'noPlan' && <WantListPreview />}
        {hasBooks ? <QuoteOfTheDayCard /> : <HowItWorks />}
        {home.clubDates.length > 0 && (
          <Section title={t('clubDates')}>
            <ListGroup>
              {home.clubDates.map((clubDate) => (
                <CalendarItemRow
                  key={clubDate.id}
                  isDateShown
                  item={{ kind: 'club', date: getClubDay(clubDate), clubDate }}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
