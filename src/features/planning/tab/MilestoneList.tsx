import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, ListGroup, Row, Section, Text, Touchable } from '@/components';
import {
  listMilestones,
  listPrecedingMilestones,
  type MilestoneEntry,
} from '@/domain/planning/milestones';
import type { BookRecords } from '@/domain/planning/replan';
import type { Book } from '@/domain/records';
import { AlertButton } from '@/features/alerts/AlertButton';
import { useProgressActions } from '@/features/progress/ProgressProvider';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { sizes, spacing, useTheme } from '@/theme';

import { usePlanText } from '../usePlanText';

const PAGE_SIZE = 8;

const STATE_MARKS = {
  due: { Icon: Circle, color: 'textMuted' },
  done: { Icon: CircleCheck, color: 'success' },
  missed: { Icon: CircleDashed, color: 'warning' },
} as const;

function MilestoneRow({ book, milestone }: { book: Book; milestone: MilestoneEntry }): ReactNode {
  const { t } = useTranslation('planning');
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const { formatRange } = usePlanText();
  const { logMilestone } = useProgressActions();
  const { date, state, targetValue, unit, isArchived } = milestone;
  const { Icon, color } = STATE_MARKS[state];
  const dateLabel = format.formatRelativeDate(date, today);
  const position = format.formatPosition(targetValue, unit);
  const isDueToday = state === 'due' && date === today;
  const mark = <Icon size={22} color={colors[isDueToday ? 'accent' : color]} />;

  return (
    <Row style={styles.row}>
      {state === 'done' || isArchived ? (
        <View aria-hidden style={styles.mark}>
          {mark}
        </View>
      ) : (
        <Touchable
          aria-label={t('milestones.log', { date: dateLabel, position })}
          onPress={() => logMilestone(book.id, targetValue)}
          style={styles.mark}
        >
          {mark}
        </Touchable>
      )}
      <Row accessible fill wrap justify="space-between" style={styles.labels}>
        <Text variant="bodyMedium" color={state === 'due' ? 'text' : 'textMuted'}>
          {dateLabel}
        </Text>
        <Text variant="small" color="textMuted">
          {formatRange(milestone, unit)}
        </Text>
      </Row>
      {state === 'due' ? (
        <AlertButton
          target={{ targetType: 'milestone', targetId: book.id, date }}
          title={book.title}
        />
      ) : (
        <Text variant="gridCaption" color={color} align="center" style={styles.state}>
          {t(`milestones.states.${state}`)}
        </Text>
      )}
    </Row>
  );
}

/** Shows one page of milestones at a time, starting from today. */
export function MilestoneList({ records: { book, plan } }: { records: BookRecords }): ReactNode {
  const { t } = useTranslation('planning');
  const { formatNumber } = useFormat();
  const today = useToday();
  const [pageOffset, setPageOffset] = useState(0);
  const milestones = useMemo(() => {
    const archivedMilestones = listPrecedingMilestones(book, plan);
    return listMilestones(book, plan && { ...plan, archivedMilestones }, today);
  }, [book, plan, today]);

  const count = milestones.length;
  const pastCount = milestones.filter(({ date }) => date < today).length;
  const anchorIndex = pastCount < count ? pastCount : Math.max(0, count - PAGE_SIZE);
  const pageStart = anchorIndex + pageOffset * PAGE_SIZE;
  const startIndex = Math.max(0, Math.min(pageStart, count - 1));
  const endIndex = Math.min(count, Math.max(pageStart + PAGE_SIZE, 1));
  const label = t('milestones.window', {
    first: formatNumber(startIndex + 1),
    last: formatNumber(endIndex),
    total: formatNumber(count),
  });

  return (
    <Section title={t('milestones.title')} action={{ label }}>
      <Column gap="sm">
        <ListGroup>
          {milestones.slice(startIndex, endIndex).map((milestone, index) => (
            <MilestoneRow key={startIndex + index} book={book} milestone={milestone} />
          ))}
        </ListGroup>
        {endIndex - startIndex < count && (
          <Row gap="sm">
            <Button
              isCompact
              variant="secondary"
              label={t('milestones.earlier')}
              disabled={startIndex === 0}
              onPress={() => setPageOffset(pageOffset - 1)}
              style={styles.pageButton}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('milestones.later')}
              disabled={endIndex === count}
              onPress={() => setPageOffset(pageOffset + 1)}
              style={styles.pageButton}
            />
          </Row>
        )}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, marginHorizontal: -spacing.sm },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: { paddingVertical: spacing.xs, columnGap: spacing.sm },
  state: { width: sizes.touchTarget, marginLeft: spacing.xs },
  pageButton: { flex: 1 },
});
