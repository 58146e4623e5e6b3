import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, useTheme } from '@/theme';

import { Row } from './Stack';
import { Touchable } from './Touchable';

const STARS = [1, 2, 3, 4, 5];

function PartialStar({ fraction, size }: { fraction: number; size: number }): ReactNode {
  const { colors } = useTheme();
  const outline = fraction > 0 ? colors.star : colors.textMuted;
  return (
    <View>
      <Star size={size} color={outline} strokeWidth={1.5} />
      <View style={[styles.fill, { width: size * Math.min(1, Math.max(0, fraction)) }]}>
        <View style={{ width: size }}>
          <Star size={size} color={colors.star} fill={colors.star} strokeWidth={1.5} />
        </View>
      </View>
    </View>
  );
}

export function RatingStars({ rating, size = 14 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('rating.value', { rating })}>
      {STARS.map((star) => (
        <PartialStar key={star} fraction={rating - star + 1} size={size} />
      ))}
    </Row>
  );
}

interface RatingInputProps {
  rating: number | null;
  onChange(rating: number): void;
}

export function RatingInput({ rating, onChange }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup">
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={rating === star}
          aria-label={t('rating.stars', { count: star })}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <PartialStar fraction={(rating ?? 0) - star + 1} size={28} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', overflow: 'hidden' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
