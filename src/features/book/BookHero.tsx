import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import {
  Badge,
  Column,
  type CoverSubject,
  getCoverDesign,
  Row,
  Text,
  Touchable,
  useIsLargeText,
} from '@/components';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { StatusBadge } from '@/features/common/BookRow';
import { CommunityRating } from '@/features/reviews/CommunityRating';
import { useIsPending } from '@/features/social/syncState';
import { useFormat } from '@/i18n/format';
import { sizes, useTheme } from '@/theme';

const BACKDROP_HEIGHT = 320;

/** Tints the top of the screen with the colour of the generated cover. */
export function BookBackdrop({ book }: { book: CoverSubject }): ReactNode {
  const { scheme } = useTheme();
  const gradientId = useId();
  const color = getCoverDesign(book).palette.background;
  return (
    <View pointerEvents="none" style={styles.backdrop}>
      <Svg width="100%" height={BACKDROP_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={scheme === 'dark' ? 0.32 : 0.2} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BACKDROP_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function BookHero({
  book,
  onPressStatus,
}: {
  book: Book;
  onPressStatus(): void;
}): ReactNode {
  const { t } = useTranslation(['book', 'common']);
  const format = useFormat();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  const isNew = useIsPending('book', book.id, 'createdAt');
  const isPending = useIsPending('book', book.id, 'visibility') && !isNew;
  const visibility = t(`visibility.${book.visibility}`);
  const length = book.pageCount && format.formatAmount(book.pageCount, 'pages');
  const caption = [book.genre, length].filter(Boolean).join(' · ');

  return (
    <Layout gap="lg" align={isLargeText ? 'stretch' : 'flex-end'}>
      <BookCover book={book} width={width < 360 ? 92 : 112} />
      <Column fill={!isLargeText} gap="xs">
        {caption ? (
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
        <Text
          variant={book.title.length > 48 ? 'heading' : 'title'}
          role="heading"
          numberOfLines={5}
        >
          {book.title}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {book.authors.join(', ') || t('common:unknownAuthor')}
        </Text>
        {book.series ? (
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {book.series}
          </Text>
        ) : null}
        <CommunityRating catalogBookId={book.catalogBookId} />
        <Row wrap gap="sm" style={styles.badges}>
          <Touchable
            accessibilityHint={t('changeStatus')}
            onPress={onPressStatus}
            style={styles.status}
          >
            <StatusBadge book={book} />
          </Touchable>
          <Badge label={isPending ? t('visibility.pending', { visibility }) : visibility} />
        </Row>
      </Column>
    </Layout>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  badges: { marginTop: 4 },
  status: { minHeight: sizes.touchTarget, marginVertical: -10, justifyContent: 'center' },
});
