import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, SwitchRow } from '@/components';
import { INITIAL_QUOTE_TIME, INITIAL_REMINDER_TIME } from '@/domain/alerts/alertSettings';
import { updateProfile } from '@/domain/changes';
import type { TimeOfDay } from '@/domain/records';
import { listSourceQuotes } from '@/domain/widgets/selection';
import { PermissionNotice } from '@/features/common/PermissionNotice';
import { TimeRow } from '@/features/common/PickerRow';
import { useCommit } from '@/features/common/useCommit';
import { useLibrary } from '@/runtime/hooks';

import { useNotificationPermission } from './useNotificationPermission';

/** The default reminder and the quote notification, under the state of the permission. */
export function AlertPreferences({ hasAlerts }: { hasAlerts: boolean }): ReactNode {
  const { t } = useTranslation('alerts');
  const commit = useCommit();
  const permission = useNotificationPermission();
  const { reminderTime, quoteTime } = useLibrary((data) => data.profile);
  const hasQuotes = useLibrary((data) => listSourceQuotes(data.annotations, null).length > 0);
  const isPermissionNeeded = hasAlerts || reminderTime !== null || quoteTime !== null;

  async function saveTime(field: 'reminderTime' | 'quoteTime', time: TimeOfDay | null) {
    if ((await commit(updateProfile({ [field]: time }))) && time !== null) {
      await permission.request();
    }
  }

  return (
    <>
      {permission.status === 'denied' && <PermissionNotice permission="notifications" />}
      {permission.status === 'undetermined' && isPermissionNeeded && (
        <Banner
          icon={Bell}
          title={t('permission.title')}
          message={t('permission.message')}
          action={{ label: t('permission.allow'), onPress: permission.request }}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.reminders')}
          subtitle={t('settings.remindersHint')}
          isOn={reminderTime !== null}
          onChange={(isOn) => saveTime('reminderTime', isOn ? INITIAL_REMINDER_TIME : null)}
        />
        {reminderTime !== null && (
          <TimeRow
            icon={Clock}
            tone="neutral"
            title={t('settings.reminderTime')}
            time={reminderTime}
            onChange={(time) => saveTime('reminderTime', time)}
          />
        )}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon={Quote}
          title={t('settings.quote')}
          subtitle={t(hasQuotes ? 'settings.quoteHint' : 'settings.noQuotes')}
          isOn={quoteTime !== null}
          onChange={(isOn) => saveTime('quoteTime', isOn ? INITIAL_QUOTE_TIME : null)}
        />
        {quoteTime !== null && (
          <TimeRow
            icon={Clock}
            tone="neutral"
            title={t('settings.quoteTime')}
            time={quoteTime}
            onChange={(time) => saveTime('quoteTime', time)}
          />
        )}
      </ListGroup>
    </>
  );
}
