import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import {
  Badge,
  Card,
  Column,
  IconButton,
  ProgressBar,
  Row,
  Section,
  Text,
  Touchable,
  useContentLayout,
} from '@/components';
import { getProgressFraction } from '@/domain/library/status';
import { getPlanStatus } from '@/domain/planning/status';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { PlanStatusBadge } from '@/features/planning/PlanStatusBadge';
import { useProgressActions } from '@/features/progress/ProgressProvider';
import { useFormat } from '@/i18n/format';
import { useLibrary, useToday } from '@/runtime/hooks';
import { sizes, spacing } from '@/theme';

const MAX_BOOK_COUNT = 12;
const CARD_WIDTH = 300;

function ProgressCard({ book, width }: { book: Book; width: number }): ReactNode {
  const { t } = useTranslation(['home', 'library', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const { openLogSheet } = useProgressActions();
  const plan = useLibrary((data) => data.plans.get(book.id));
  const status = getPlanStatus(book, plan, useToday());
  const fraction = getProgressFraction(book);
  const plannedValue = status?.todayMilestone?.targetValue ?? status?.expectedValue;

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.navigate('Book', { bookId: book.id })}
        style={styles.book}
      >
        <BookCover book={book} width={48} />
        <Column fill gap="sm">
          <Text variant="bodyStrong" numberOfLines={1}>
            {book.title}
          </Text>
          <ProgressBar
            label={t('library:progress', { title: book.title })}
            fraction={fraction}
            markerFraction={
              status && plannedValue ? plannedValue / status.schedule.total : undefined
            }
          />
          <Row wrap gap="xs" justify="space-between">
            <Text variant="small" color="textMuted">
              {format.formatAmount(Math.floor(fraction * 100), 'percent')}
            </Text>
            {status ? (
              <PlanStatusBadge book={book} />
            ) : (
              <Badge label={t(book.isPaused ? 'common:status.paused' : 'library:noPlan')} />
            )}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon={Plus}
        label={t('logProgress', { title: book.title })}
        onPress={() => openLogSheet(book.id)}
      />
    </Card>
  );
}

export function BooksInProgress({ books }: { books: Book[] }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { contentWidth } = useContentLayout();
  const { fontScale } = useWindowDimensions();
  const width =
    books.length === 1 ? contentWidth : Math.min(CARD_WIDTH * fontScale, contentWidth - spacing.md);
  const showAll = () =>
    navigation.navigate('Tabs', { screen: 'Library', params: { status: 'reading' } });

  return (
    <Section
      title={t('inProgress')}
      action={{ label: t('common:actions.seeAll'), onPress: showAll }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + spacing.md}
        decelerationRate="fast"
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {books.slice(0, MAX_BOOK_COUNT).map((book) => (
          <ProgressCard key={book.id} book={book} width={width} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.gutter },
  cards: { paddingHorizontal: sizes.gutter, gap: spacing.md },
  card: { padding: spacing.md, flexDirection: 'row', alignItems: 'center' },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
