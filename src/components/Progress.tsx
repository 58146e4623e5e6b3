import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, createStyles, radii, useTheme } from '@/theme';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

function getAccessibilityProps(label: string, fraction: number) {
  return {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampFraction(fraction) * 100),
  } as const;
}

/** `markerFraction` draws a tick, such as the position that the plan expects. */
export function ProgressBar(props: ProgressProps & { markerFraction?: number }): ReactNode {
  const { fraction, markerFraction, label, color = 'accent' } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clampFraction(fraction) * 100;
  const animatedWidth = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View {...getAccessibilityProps(label, fraction)} style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, animatedWidth]} />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${clampFraction(markerFraction) * 100}%` }]} />
      )}
    </View>
  );
}

const RING_STROKE_WIDTH = 8;

export function ProgressRing(
  props: ProgressProps & { size?: number; children?: ReactNode },
): ReactNode {
  const { fraction, label, color = 'accent', size = 76, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const radius = (size - RING_STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: RING_STROKE_WIDTH };
  return (
    <View
      {...getAccessibilityProps(label, fraction)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} fill="none" stroke={colors.surfaceRaised} />
        {fraction > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clampFraction(fraction), circumference]}
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  fill: { height: 6, borderRadius: radii.full },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  ring: { alignItems: 'center', justifyContent: 'center' },
}));
