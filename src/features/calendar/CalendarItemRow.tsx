import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, IconTile, ListRow } from '@/components';
import type { CalendarItem, MilestoneItem } from '@/domain/calendar/items';
import { getDueAmount } from '@/domain/calendar/totals';
import type { AlertTarget } from '@/domain/records';
import { AlertButton } from '@/features/alerts/AlertButton';
import { BookRow } from '@/features/common/BookRow';
import { useProgressActions } from '@/features/progress/ProgressProvider';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';

import { useItemText } from './useItemText';

const ALERT_TARGET_TYPES: Partial<Record<CalendarItem['kind'], AlertTarget['targetType']>> = {
  milestone: 'milestone',
  plannedStart: 'start',
  plannedFinish: 'finish',
  club: 'club',
};

function ItemAlertButton({ item, title }: { item: CalendarItem; title: string }): ReactNode {
  const today = useToday();
  const targetType = ALERT_TARGET_TYPES[item.kind];
  const targetId = item.kind === 'club' ? item.clubDate.id : item.book.id;
  return targetType && item.date >= today ? (
    <AlertButton target={{ targetType, targetId, date: item.date }} title={title} />
  ) : null;
}

function MilestoneBadge({ item: { milestone } }: { item: MilestoneItem }): ReactNode {
  const { t } = useTranslation('calendar');
  const { state } = milestone;
  return <Badge label={t(`markers.${state}`)} tone={state === 'done' ? 'success' : 'warning'} />;
}

/** A milestone that is due today or was missed is logged on its own date; a later one has an alert. */
function MilestoneAction({ item }: { item: MilestoneItem }): ReactNode {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const today = useToday();
  const { logMilestone } = useProgressActions();
  const { state, targetValue, unit } = item.milestone;

  if (item.date > today) {
    return <ItemAlertButton item={item} title={item.book.title} />;
  }
  const position = format.formatPosition(targetValue, unit);
  return (
    <IconButton
      icon={Check}
      variant={state === 'due' ? 'primary' : 'tonal'}
      label={t('logMilestone', { position, title: item.book.title })}
      onPress={() => logMilestone(item.book.id, targetValue, item.date)}
    />
  );
}

/** With `isDateShown` the description starts with the item's date. */
export function CalendarItemRow(props: { item: CalendarItem; isDateShown?: boolean }): ReactNode {
  const { item, isDateShown } = props;
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { title, description } = useItemText()(item);
  const parts = isDateShown
    ? [format.formatRelativeDate(item.date, today), description]
    : [description];
  const alertButton = <ItemAlertButton item={item} title={title} />;

  if (item.kind === 'club') {
    return (
      <ListRow
        leading={<IconTile icon={Users} tone="info" />}
        title={title}
        subtitle={parts.join(' · ')}
        trailing={alertButton}
        onPress={() => navigation.navigate('Club', { clubId: item.clubDate.clubId })}
      />
    );
  }
  if (item.kind === 'milestone' && item.milestone.state === 'due') {
    const amount = format.formatAmount(getDueAmount(item, today), item.milestone.unit);
    // "Read to 16% · 8%" would not say which figure is which.
    parts.push(item.milestone.unit === 'percent' ? t('toGo', { amount }) : amount);
  }
  if (
    item.kind === 'milestone' &&
    item.milestone.state === 'missed' &&
    !item.milestone.isArchived
  ) {
    parts.push(t('markers.missed'));
  }
  const isMilestone = item.kind === 'milestone';
  const isClosed = isMilestone && (item.milestone.state === 'done' || item.milestone.isArchived);
  const action = isMilestone ? <MilestoneAction item={item} /> : alertButton;
  return (
    <BookRow
      book={item.book}
      subtitle={parts.join(' · ')}
      badge={isClosed ? <MilestoneBadge item={item} /> : undefined}
      trailing={isClosed ? undefined : action}
      onPress={() => navigation.navigate('Book', { bookId: item.book.id })}
    />
  );
}
