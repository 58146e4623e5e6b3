import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { useTheme } from '@/theme';

import { useBookRatings } from './queries';
import { useRatingText } from './useRatingText';

/** Renders nothing when there is no rating or no connection. */
export function CommunityRating({ catalogBookId }: { catalogBookId: string | null }): ReactNode {
  const { t } = useTranslation('reviews');
  const { colors } = useTheme();
  const { formatAverage, formatReviewCount } = useRatingText();
  const ratings = useBookRatings(catalogBookId).data;
  if (!ratings?.averageRating) {
    return null;
  }
  const average = formatAverage(ratings.averageRating);
  const reviews = formatReviewCount(ratings.reviewCount);
  return (
    <Row accessible gap="xs" aria-label={t('summaryLabel', { average, reviews })}>
      <Star size={13} color={colors.star} fill={colors.star} />
      <Text variant="small" color="textMuted" style={styles.text}>
        {`${average} · ${reviews}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
