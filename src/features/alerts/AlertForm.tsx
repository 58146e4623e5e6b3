import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipRow, Column, ListGroup, OptionCard, Text } from '@/components';
import {
  type AlertTiming,
  DAY_MINUTES,
  EVENT_OFFSET_MINUTES,
  getAlertSetting,
  getDefaultTiming,
  getEventTime,
  getFireAt,
  INITIAL_REMINDER_TIME,
  setAlertSetting,
} from '@/domain/alerts/alertSettings';
import type { AlertSetting, AlertTarget, LibraryData } from '@/domain/records';
import { PermissionNotice } from '@/features/common/PermissionNotice';
import { TimeRow } from '@/features/common/PickerRow';
import { useCommit } from '@/features/common/useCommit';
import { useLibrary, useRuntime, useToday } from '@/runtime/hooks';

import { describeOffset, describeTiming } from './describeAlert';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';

const DATE_OFFSETS = [0, DAY_MINUTES, 2 * DAY_MINUTES, 7 * DAY_MINUTES];
const EVENT_OFFSETS = [0, 15, EVENT_OFFSET_MINUTES, ...DATE_OFFSETS.slice(1)];

interface AlertFormProps {
  target: AlertTarget;
  title: string;
  onDone(): void;
}

function getInitialTiming(data: LibraryData, target: AlertTarget): AlertTiming {
  const setting = getAlertSetting(data, target);
  if (setting.mode === 'custom') {
    return { time: setting.time, offsetMinutes: setting.offsetMinutes };
  }
  const eventTime = getEventTime(data, target);
  return eventTime
    ? { time: eventTime, offsetMinutes: EVENT_OFFSET_MINUTES }
    : { time: data.profile.reminderTime ?? INITIAL_REMINDER_TIME, offsetMinutes: 0 };
}

export function AlertForm({ target, title, onDone }: AlertFormProps): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const runtime = useRuntime();
  const today = useToday();
  const now = useNow();
  const commit = useCommit();
  const permission = useNotificationPermission();
  const data = useLibrary((library) => library);
  const saved = getAlertSetting(data, target);
  const [mode, setMode] = useState(saved.mode);
  const [timing, setTiming] = useState(() => getInitialTiming(data, target));

  const defaultTiming = getDefaultTiming(data, target);
  const hasAlert = mode === 'custom' || (mode === 'default' && defaultTiming !== null);
  const fireAt = new Date(getFireAt(target.date, timing));
  const isPast = mode === 'custom' && fireAt <= now;

  async function save(): Promise<void> {
    const setting: AlertSetting = mode === 'custom' ? { mode, ...timing } : { mode };
    const message = t(hasAlert ? 'sheet.saved' : 'sheet.removed');
    const undo = setAlertSetting(target, saved);
    if (!(await commit(setAlertSetting(target, setting), { message, undo }))) {
      return;
    }
    // A refusal that has not been explained yet keeps the sheet open for the explanation.
    const isExplained = permission.status === 'denied';
    if (!hasAlert || isExplained || (await permission.request()) === 'granted') {
      onDone();
    }
  }

  return (
    <>
      <Text color="textMuted" numberOfLines={3}>
        {title} · {runtime.format.formatRelativeDate(target.date, today)}
      </Text>
      {hasAlert && permission.status === 'denied' && (
        <PermissionNotice permission="notifications" />
      )}
      <Column gap="sm" role="radiogroup">
        <OptionCard
          icon={Bell}
          label={t('sheet.default')}
          description={
            defaultTiming ? describeTiming(defaultTiming, runtime) : t('sheet.defaultOff')
          }
          isSelected={mode === 'default'}
          onPress={() => setMode('default')}
        />
        <OptionCard
          icon={BellRing}
          label={t('sheet.custom')}
          description={t('sheet.customHint')}
          isSelected={mode === 'custom'}
          onPress={() => setMode('custom')}
        />
        <OptionCard
          icon={BellOff}
          label={t('sheet.none')}
          description={t('sheet.noneHint')}
          isSelected={mode === 'none'}
          onPress={() => setMode('none')}
        />
      </Column>
      {mode === 'custom' && (
        <Column gap="sm">
          <ChipRow>
            {(getEventTime(data, target) ? EVENT_OFFSETS : DATE_OFFSETS).map((offsetMinutes) => (
              <Chip
                key={offsetMinutes}
                label={describeOffset(offsetMinutes, runtime)}
                isSelected={offsetMinutes === timing.offsetMinutes}
                onPress={() => setTiming({ ...timing, offsetMinutes })}
              />
            ))}
          </ChipRow>
          <ListGroup>
            <TimeRow
              icon={Clock}
              title={t('sheet.time')}
              time={timing.time}
              onChange={(time) => setTiming({ ...timing, time })}
            />
          </ListGroup>
          <Text variant="small" color={isPast ? 'error' : 'textMuted'} aria-live="polite">
            {isPast
              ? t('sheet.past')
              : t('sheet.preview', {
                  instant: runtime.format.formatInstant(fireAt.toISOString(), today),
                })}
          </Text>
        </Column>
      )}
      <Button label={t('common:actions.save')} disabled={isPast} onPress={save} />
    </>
  );
}
