import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Column, RatingStars, Row, Text, Touchable } from '@/components';
import { BookCover } from '@/features/common/BookCover';
import { CoverLayout } from '@/features/common/CoverLayout';
import { useAuthorsText } from '@/features/common/useAuthorsText';
import { ReviewBody } from '@/features/reviews/ReviewBody';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { spacing } from '@/theme';

import { Byline } from './Byline';
import { ProgressLine } from './ProgressLine';
import { ReportMenu } from './ReportMenu';

const KIND_COLORS = {
  started: 'info',
  progress: 'accent',
  finished: 'success',
  review: 'warning',
} as const;

interface FeedCardProps {
  event: Schemas['FeedEvent'];
  onPressBook(): void;
}

export function FeedCard({ event, onPressBook }: FeedCardProps): ReactNode {
  const { actor, book, kind, progress, review } = event;
  const { t } = useTranslation('social');
  const authors = useAuthorsText(book);
  const format = useFormat();
  const today = useToday();
  const position = format.formatPosition(progress.current, progress.unit);
  return (
    <Card style={styles.card}>
      <Row>
        <Byline reader={actor} detail={format.formatInstant(event.createdAt, today)} />
        {review && <ReportMenu reader={actor} reviewId={review.id} />}
      </Row>
      <Touchable onPress={onPressBook}>
        <CoverLayout cover={<BookCover book={book} width={64} />}>
          <Text variant="caption" color={KIND_COLORS[kind]}>
            {t(`feed.${kind}`, { position })}
          </Text>
          <Column>
            <Text variant="heading" numberOfLines={2}>
              {book.title}
            </Text>
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {authors}
            </Text>
          </Column>
          {kind === 'progress' && <ProgressLine progress={progress} />}
          {review && <RatingStars rating={review.rating} size={16} />}
        </CoverLayout>
      </Touchable>
      {review && <ReviewBody key={review.id} body={review.body} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: spacing.md },
});
