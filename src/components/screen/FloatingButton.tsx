import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { Touchable } from '../Touchable';
import { useContentLayout } from './useContentLayout';

/** A list under the button adds this to its bottom padding. */
export const FLOATING_BUTTON_SIZE = 56;

export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useContentLayout().padding.paddingBottom - spacing.md;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Plus size={26} color={colors.onAccent} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Platform.OS === 'android' ? spacing.lg : radii.full,
    backgroundColor: colors.accent,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));
