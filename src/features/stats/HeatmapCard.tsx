import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { addDays, getWeekday, listDates } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import type { PeriodSummary } from '@/domain/stats/summary';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { fonts, useTheme } from '@/theme';

import { useChartWidth } from './BarChart';
import { StatsCard } from './StatsCard';

/** The year is drawn as two bands, so that a cell is large enough to see on a phone. */
const WEEKS_PER_BAND = 26;
const LABEL_HEIGHT = 22;
const LEVEL_OPACITIES = [1, 0.35, 0.55, 0.78, 1];

/** `year` summarises the last 365 days. A finish without logged pages gets the lowest level. */
export function HeatmapCard({ year }: { year: PeriodSummary }): ReactNode {
  const { t } = useTranslation('stats');
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const width = useChartWidth();
  const step = width / WEEKS_PER_BAND;
  const bandHeight = LABEL_HEIGHT + 7 * step;

  const daysIntoWeek = (getWeekday(today) - format.firstWeekday + 7) % 7;
  const dates = listDates(addDays(today, -daysIntoWeek - 7 * (2 * WEEKS_PER_BAND - 1)), today);
  const finishDates = new Set(year.finishes.map(({ date }) => date));
  const maxPages = Math.max(1, ...year.pagesByDate.values());
  const getLevel = (date: CalendarDate) =>
    Math.ceil((4 * (year.pagesByDate.get(date) ?? 0)) / maxPages) || Number(finishDates.has(date));

  const cells = dates.map((date, index) => {
    const week = Math.floor(index / 7);
    const bandTop = Math.floor(week / WEEKS_PER_BAND) * bandHeight;
    const x = (week % WEEKS_PER_BAND) * step;
    return {
      date,
      x,
      bandTop,
      y: bandTop + LABEL_HEIGHT + (index % 7) * step,
      level: getLevel(date),
    };
  });
  const side = step * 0.82 - 4;
  const cellPath = `h${side}q2 0 2 2v${side}q0 2 -2 2h${-side}q-2 0 -2 -2v${-side}q0 -2 2 -2z`;
  const count = cells.filter(({ level }) => level > 0).length;

  return (
    <StatsCard title={t('heatmap.title')} note={t('heatmap.summary', { count })}>
      <View aria-hidden style={{ marginTop: -8 }}>
        <Svg width={width} height={2 * bandHeight}>
          {LEVEL_OPACITIES.map((opacity, level) => (
            <Path
              key={level}
              opacity={opacity}
              fill={level === 0 ? colors.surfaceRaised : colors.accent}
              d={cells
                .map((cell) => (cell.level === level ? `M${cell.x + 2} ${cell.y}${cellPath}` : ''))
                .join('')}
            />
          ))}
          {cells
            .filter(({ date }) => date.endsWith('-01'))
            .map(({ date, x, bandTop }) => (
              <SvgText
                key={date}
                x={Math.min(x, width - 26)}
                y={bandTop + LABEL_HEIGHT - 5}
                fill={colors.textMuted}
                fontFamily={fonts.medium}
                fontSize={10.5}
              >
                {format.formatDate(date, 'shortMonth')}
              </SvgText>
            ))}
        </Svg>
      </View>
    </StatsCard>
  );
}
