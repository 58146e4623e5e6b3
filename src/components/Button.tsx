import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  tonal: { foreground: 'accent', background: 'accentTint' },
  destructive: { foreground: 'error', background: 'errorTint' },
  quiet: { foreground: 'textMuted', background: null },
  link: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface BaseProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

function useVariant(variant: keyof typeof VARIANTS) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const backgroundColor = background ? colors[background] : undefined;
  return { foreground, color: colors[foreground], backgroundColor };
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isPending,
  onPress,
  style,
  ...props
}: BaseProps & { icon?: LucideIcon; isCompact?: boolean }): ReactNode {
  const { foreground, color, backgroundColor } = useVariant(variant);
  const isLargeText = useIsLargeText();
  const icon = Icon && !isLargeText && <Icon size={18} color={color} />;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={isPending ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isPending ? <ActivityIndicator color={color} /> : icon}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers. */
export function IconButton({
  label,
  variant = 'secondary',
  icon: Icon,
  isPending,
  onPress,
  style,
  ...props
}: BaseProps & { icon: LucideIcon }): ReactNode {
  const { color, backgroundColor } = useVariant(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={isPending ? undefined : onPress}
      style={[styles.iconButton, { backgroundColor }, style]}
      {...props}
    >
      {isPending ? <ActivityIndicator color={color} /> : <Icon size={20} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
