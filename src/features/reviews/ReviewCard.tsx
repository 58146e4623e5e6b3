import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Row } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { Byline } from '@/features/social/Byline';
import { ReportMenu } from '@/features/social/ReportMenu';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { spacing } from '@/theme';

import { ReviewContent } from './ReviewContent';

export function ReviewCard({ review }: { review: Schemas['BookReview'] }): ReactNode {
  const format = useFormat();
  const date = format.formatRelativeDate(getLocalDate(new Date(review.createdAt)), useToday());
  return (
    <Card style={styles.card}>
      <Row>
        <Byline reader={review.author} detail={date} isProfileHidden={!review.isProfileVisible} />
        <ReportMenu reader={review.author} reviewId={review.id} />
      </Row>
      <ReviewContent review={review} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: spacing.md, gap: spacing.sm },
});
