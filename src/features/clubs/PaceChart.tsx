import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Rect, Text as SvgText } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { Column, Row, Text, useContentLayout } from '@/components';
import type { ReadDates } from '@/domain/clubs/reads';
import { useFormat } from '@/i18n/format';
import { createStyles, fonts, radii, spacing, useTheme } from '@/theme';

export type PaceFigures = Schemas['ClubPaceFigures'];

const HEIGHT = 200;
const PLOT = { left: 40, right: 10, top: 10, bottom: 26 };
const RANGE_WIDTH = 16;
const GRID_PERCENTS = [0, 25, 50, 75, 100];

interface PaceChartProps {
  read: ReadDates;
  figures: PaceFigures;
  /** Today's position between the read's dates, from 0 to 1. */
  scheduledFraction: number;
}

/** Progress over the read's dates: the even schedule, and today's median and quartiles. */
export function PaceChart({ read, figures, scheduledFraction }: PaceChartProps): ReactNode {
  const { t } = useTranslation('clubs');
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormat();
  const width = useContentLayout().contentWidth - 2 * (spacing.lg + 1);

  const getX = (fraction: number) => PLOT.left + fraction * (width - PLOT.left - PLOT.right);
  const getY = (percent: number) =>
    PLOT.top + (1 - percent / 100) * (HEIGHT - PLOT.top - PLOT.bottom);
  const origin = { x1: getX(0), y1: getY(0) };
  const todayX = getX(scheduledFraction);
  const upperY = getY(figures.upperQuartile);
  const lowerY = getY(figures.lowerQuartile);
  const medianY = getY(figures.median);
  const label = { fill: colors.textMuted, fontFamily: fonts.mono, fontSize: 11 };

  return (
    <Column aria-hidden gap="sm">
      <Svg width={width} height={HEIGHT}>
        {GRID_PERCENTS.map((percent) => (
          <G key={percent} transform={`translate(0 ${getY(percent)})`}>
            <Line x1={getX(0)} x2={getX(1)} stroke={colors.border} />
            <SvgText {...label} x={PLOT.left - 10} y={4} textAnchor="end">
              {format.formatAmount(percent, 'percent')}
            </SvgText>
          </G>
        ))}
        <Polygon
          points={`${origin.x1},${origin.y1} ${todayX},${upperY} ${todayX},${lowerY}`}
          fill={colors.accent}
          opacity={0.12}
        />
        <Line x1={todayX} x2={todayX} y1={getY(0)} y2={getY(100)} stroke={colors.border} />
        <Line
          {...origin}
          x2={getX(1)}
          y2={getY(100)}
          stroke={colors.textMuted}
          strokeWidth={2}
          strokeDasharray={[5, 5]}
        />
        <Rect
          x={todayX - RANGE_WIDTH / 2}
          y={upperY}
          width={RANGE_WIDTH}
          height={lowerY - upperY}
          rx={4}
          fill={colors.accent}
          opacity={0.45}
        />
        <Circle
          cx={todayX}
          cy={medianY}
          r={7}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <SvgText {...label} x={getX(0)} y={HEIGHT - 4}>
          {format.formatDate(read.startDate, 'dayMonth')}
        </SvgText>
        <SvgText {...label} x={getX(1)} y={HEIGHT - 4} textAnchor="end">
          {format.formatDate(read.endDate, 'dayMonth')}
        </SvgText>
      </Svg>
      <Row gap="md" wrap>
        {(['median', 'middleHalf', 'schedule'] as const).map((name) => (
          <Row key={name} gap="xs">
            <View style={styles[name]} />
            <Text variant="gridLabel" color="textMuted">
              {t(`pace.${name}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  median: { width: 11, height: 11, borderRadius: radii.full, backgroundColor: colors.accent },
  middleHalf: {
    width: 9,
    height: 15,
    borderRadius: 2,
    opacity: 0.45,
    backgroundColor: colors.accent,
  },
  schedule: { width: 14, height: 2, backgroundColor: colors.textMuted },
}));
