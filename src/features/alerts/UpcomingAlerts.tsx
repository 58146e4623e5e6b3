import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  Text,
} from '@/components';
import type { AlertDate } from '@/domain/alerts/alertDates';
import { listPendingAlerts, type PendingAlert } from '@/domain/alerts/pendingAlerts';
import { getLocalDate, getLocalTime } from '@/domain/dates';
import { BookCover } from '@/features/common/BookCover';
import { useSheet } from '@/features/common/useSheet';
import { useLibrary, useRuntime, useToday } from '@/runtime/hooks';

import { AlertBell, type AlertSubjectProps } from './AlertButton';
import { AlertForm } from './AlertForm';
import { describeDate } from './describeAlert';
import { useNow } from './useNow';

const MAX_DAY_COUNT = 7;
const COVER_WIDTH = 32;

type DateAlert = PendingAlert & { subject: AlertDate };

/** The pending alerts for dates. The daily quote has its own row in the preferences. */
export function useDateAlerts(): DateAlert[] {
  const data = useLibrary((library) => library);
  const now = useNow();
  return useMemo(
    () =>
      listPendingAlerts(data, now).filter(
        (alert): alert is DateAlert => alert.subject.kind !== 'quote',
      ),
    [data, now],
  );
}

function getFireDate({ fireAt }: DateAlert): string {
  return getLocalDate(new Date(fireAt));
}

function AlertRow(props: {
  alert: DateAlert;
  onEdit(subject: AlertSubjectProps): void;
}): ReactNode {
  const { alert, onEdit } = props;
  const {
    subject,
    subject: { target },
  } = alert;
  const { t } = useTranslation('alerts');
  const runtime = useRuntime();
  const today = useToday();
  const { title, detail } = describeDate(subject, runtime);
  const time = runtime.format.formatTime(getLocalTime(new Date(alert.fireAt)));
  const day = runtime.format.formatRelativeDate(target.date, today);
  const isOnTheDay = getFireDate(alert) === target.date;
  return (
    <ListRow
      title={title}
      subtitle={t(isOnTheDay ? 'upcoming.row' : 'upcoming.earlyRow', { time, detail, day })}
      leading={
        subject.kind === 'club' ? (
          <IconTile icon={Users} tone="info" size={COVER_WIDTH} />
        ) : (
          <BookCover book={subject.book} width={COVER_WIDTH} />
        )
      }
      trailing={
        <AlertBell target={target} title={title} onPress={() => onEdit({ target, title })} />
      }
    />
  );
}

function NoAlerts(): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const isOn = useLibrary((data) => data.profile.reminderTime !== null);
  return (
    <EmptyState
      icon={Bell}
      title={t('upcoming.emptyTitle')}
      message={t(isOn ? 'upcoming.emptyOn' : 'upcoming.emptyOff')}
    >
      <Button
        variant="secondary"
        label={t(isOn ? 'upcoming.openLibrary' : 'upcoming.openCalendar')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: isOn ? 'Library' : 'Calendar' }, { pop: true })
        }
      />
    </EmptyState>
  );
}

/** Lists alerts by day. One sheet serves every row, because saving can remove or move its row. */
export function UpcomingAlerts({ alerts }: { alerts: DateAlert[] }): ReactNode {
  const { t } = useTranslation('alerts');
  const { format } = useRuntime();
  const today = useToday();
  const sheet = useSheet();
  const [edited, setEdited] = useState<AlertSubjectProps | null>(null);
  const days = [...new Set(alerts.map(getFireDate))];

  function edit(subject: AlertSubjectProps): void {
    setEdited(subject);
    sheet.open();
  }

  return (
    <>
      {alerts.length === 0 ? (
        <NoAlerts />
      ) : (
        <Text variant="title" role="heading">
          {t('upcoming.title')}
        </Text>
      )}
      {days.slice(0, MAX_DAY_COUNT).map((day) => (
        <Section key={day} title={format.formatRelativeDate(day, today)}>
          <ListGroup>
            {alerts
              .filter((alert) => getFireDate(alert) === day)
              .map((alert) => (
                <AlertRow key={alert.id} alert={alert} onEdit={edit} />
              ))}
          </ListGroup>
        </Section>
      ))}
      {days.length > MAX_DAY_COUNT && (
        <Text variant="small" color="textMuted" align="center">
          {t('upcoming.more')}
        </Text>
      )}
      <Sheet {...sheet.control} title={t('sheet.title')}>
        {edited && <AlertForm {...edited} onDone={sheet.close} />}
      </Sheet>
    </>
  );
}
