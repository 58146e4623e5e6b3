import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, ProgressBar, RatingStars, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';

import type { BookRatings } from './queries';
import { useRatingText } from './useRatingText';

const RATINGS = [5, 4, 3, 2, 1];

/** The average beside the distribution. Renders nothing without a review. */
export function RatingSummary({ ratings }: { ratings: BookRatings }): ReactNode {
  const { averageRating, reviewCount, distribution } = ratings;
  const { t } = useTranslation();
  const format = useFormat();
  const { formatAverage, formatReviewCount } = useRatingText();
  if (averageRating === null) {
    return null;
  }
  return (
    <Card>
      <Row gap="xl">
        <Column align="center" gap="xs" style={styles.average}>
          <Text variant="display">{formatAverage(averageRating)}</Text>
          <RatingStars rating={Math.round(averageRating * 10) / 10} size={15} />
          <Text variant="gridLabel" color="textMuted">
            {formatReviewCount(reviewCount)}
          </Text>
        </Column>
        <Column fill gap="xs">
          {RATINGS.map((rating) => {
            const count = distribution[rating - 1] ?? 0;
            return (
              <Row key={rating} gap="sm">
                <Text aria-hidden variant="gridCaption" color="textMuted" style={styles.rating}>
                  {format.formatNumber(rating)}
                </Text>
                <Column fill>
                  <ProgressBar
                    color="star"
                    fraction={count / reviewCount}
                    label={`${t('rating.stars', { count: rating })}: ${formatReviewCount(count)}`}
                  />
                </Column>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ average: { minWidth: 92 }, rating: { width: 9 } });
