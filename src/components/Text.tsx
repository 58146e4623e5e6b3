import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, getMaxFontScale, type TextVariant, typography, useTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'textMuted' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
