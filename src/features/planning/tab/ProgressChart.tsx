import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Column, Row, Text } from '@/components';
import { addDays, countDaysBetween } from '@/domain/dates';
import type { BookRecords } from '@/domain/planning/replan';
import { listActualPoints, listPlannedLines, type SeriesPoint } from '@/domain/planning/series';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { useTheme } from '@/theme';

const HEIGHT = 104;
/** Keeps the dot and the line caps inside the drawing. */
const INSET = 6;
const TODAY_LABEL_WIDTH = 64;
const DATE_LABEL_WIDTH = 68;
const PLANNED_STROKE = { strokeWidth: 1.5, strokeDasharray: [3, 4] };

function LegendItem({ label, isPlanned }: { label: string; isPlanned?: boolean }): ReactNode {
  const { colors } = useTheme();
  const stroke = isPlanned
    ? { ...PLANNED_STROKE, stroke: colors.textMuted }
    : { strokeWidth: 2.5, stroke: colors.accent };
  return (
    <Row gap="xs">
      <Svg width={17} height={4}>
        <Line x1={0} x2={17} y1={2} y2={2} {...stroke} />
      </Svg>
      <Text variant="gridCaption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

interface ProgressChartProps {
  records: BookRecords;
  total: number;
  summary: string;
}

/** Planned against logged progress, over the current read. */
export function ProgressChart({ records, total, summary }: ProgressChartProps): ReactNode {
  const { t } = useTranslation(['planning', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const { status, finishedAt } = records.book;
  const isFinished = status === 'finished';

  const { plannedLines, actualPoints, dates } = useMemo(() => {
    const planned = listPlannedLines(records);
    const actual = listActualPoints(records, isFinished ? finishedAt : today);
    const allDates = [...planned.flat(), ...actual].map(({ date }) => date).sort();
    return { plannedLines: planned, actualPoints: actual, dates: allDates };
  }, [records, isFinished, finishedAt, today]);

  // The first point is the end of the day before reading starts.
  const originDate = dates[0] ?? addDays(today, -1);
  const lastDate = dates.at(-1) ?? today;
  const dayCount = countDaysBetween(originDate, lastDate);
  const spansYears = dayCount > 300;
  const getX = (date: CalendarDate) =>
    INSET + (countDaysBetween(originDate, date) / dayCount) * (width - 2 * INSET);
  const getY = (value: number) => HEIGHT - INSET - (value / total) * (HEIGHT - 2 * INSET);
  const createPath = (points: SeriesPoint[]) =>
    `M${points.map(({ date, value }) => `${getX(date).toFixed(1)} ${getY(value).toFixed(1)}`).join('L')}`;

  const [firstPoint] = actualPoints;
  const lastPoint = actualPoints.at(-1);
  const todayLeft = getX(today) - TODAY_LABEL_WIDTH / 2;
  const hasRoomForToday =
    todayLeft > DATE_LABEL_WIDTH - INSET &&
    todayLeft + TODAY_LABEL_WIDTH < width - DATE_LABEL_WIDTH;
  const formatEdge = (date: CalendarDate) =>
    date === today
      ? t('common:days.today')
      : format.formatDate(date, spansYears ? 'withYear' : 'dayMonth');

  return (
    <Column accessible role="img" aria-label={summary} gap="sm">
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
            {[0, total / 2, total].map(getY).map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            <Path
              d={plannedLines.map(createPath).join('')}
              fill="none"
              stroke={colors.textMuted}
              {...PLANNED_STROKE}
            />
            {firstPoint && lastPoint && (
              <>
                <Path
                  d={`${createPath(actualPoints)}V${getY(0)}H${getX(firstPoint.date)}Z`}
                  fill={colors.accent}
                  fillOpacity={0.15}
                />
                <Path
                  d={createPath(actualPoints)}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                <Circle
                  cx={getX(lastPoint.date)}
                  cy={getY(lastPoint.value)}
                  r={5}
                  fill={colors.accent}
                />
              </>
            )}
          </Svg>
        )}
        {plannedLines.length > 0 && (
          <Row gap="md" style={styles.legend}>
            <LegendItem label={t('tab.actual')} />
            <LegendItem label={t('tab.planned')} isPlanned />
          </Row>
        )}
      </View>
      <Row justify="space-between">
        <Text variant="caption" maxFontSizeMultiplier={1.1}>
          {formatEdge(addDays(originDate, 1))}
        </Text>
        {hasRoomForToday && !spansYears && (
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[styles.todayLabel, { left: todayLeft }]}
          >
            {t('common:days.today')}
          </Text>
        )}
        {dayCount > 1 && (
          <Text variant="caption" maxFontSizeMultiplier={1.1}>
            {formatEdge(lastDate)}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  legend: { position: 'absolute', top: 2 * INSET },
  todayLabel: { position: 'absolute', width: TODAY_LABEL_WIDTH },
});
