import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useContentLayout } from '@/components';
import { spacing, useTheme } from '@/theme';

const EMPTY_BAR_HEIGHT = 2;

/** The inner width of a `Card` that spans the content. */
export function useChartWidth(): number {
  return useContentLayout().contentWidth - 2 * (spacing.lg + 1);
}

function getBarPath(x: number, width: number, barHeight: number, baseline: number): string {
  const radius = Math.min(width / 2, barHeight, 4);
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  return `M${x} ${baseline}v${radius - barHeight}${corner} ${-radius}h${width - 2 * radius}${corner} ${radius}V${baseline}z`;
}

interface BarChartProps {
  values: readonly number[];
  height: number;
  highlightedIndex: number;
  /** The text alternative of the chart. */
  summary: string;
  onTouch?(index: number): void;
}

export function BarChart({
  values,
  height,
  highlightedIndex,
  summary,
  onTouch,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const width = useChartWidth();
  const step = width / values.length;
  const barWidth = step < 2 ? step : Math.min(step * 0.74, 32);
  const maxValue = Math.max(1, ...values);

  const joinBars = (isIncluded: (value: number, index: number) => boolean, pathWidth = barWidth) =>
    values
      .map((value, index) => {
        const barHeight = Math.max(EMPTY_BAR_HEIGHT, (value / maxValue) * height);
        const x = (index + 0.5) * step - pathWidth / 2;
        return isIncluded(value, index) ? getBarPath(x, pathWidth, barHeight, height) : '';
      })
      .join('');

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch?.(Math.min(values.length - 1, Math.max(0, Math.floor(nativeEvent.locationX / step))));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      pointerEvents="box-only"
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
    >
      <Svg width={width} height={height}>
        <Path d={joinBars((value) => value === 0)} fill={colors.surfaceRaised} />
        <Path d={joinBars((value) => value > 0)} fill={colors.accent} opacity={0.62} />
        <Path
          d={joinBars((_, index) => index === highlightedIndex, Math.max(barWidth, 2.5))}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
