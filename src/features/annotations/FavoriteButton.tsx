import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components';
import { createStyles, radii, sizes, useTheme } from '@/theme';

interface FavoriteButtonProps {
  isFavorite: boolean;
  /** Draws the round background of a header button. */
  isRaised?: boolean;
  onChange(isFavorite: boolean): unknown;
}

export function FavoriteButton({ isFavorite, isRaised, onChange }: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation('annotations');
  const styles = useStyles();
  const { colors } = useTheme();
  const restingColor = isRaised ? colors.text : colors.textMuted;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('favorite')}
      aria-checked={isFavorite}
      onPress={() => onChange(!isFavorite)}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Heart
        size={20}
        color={isFavorite ? colors.accent : restingColor}
        fill={isFavorite ? colors.accent : 'none'}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.surfaceRaised },
}));
