import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Sheet } from '@/components';
import { getAlertSetting, getAlertTiming } from '@/domain/alerts/alertSettings';
import type { AlertTarget } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { useLibrary, useRuntime } from '@/runtime/hooks';

import { AlertForm } from './AlertForm';
import { describeTiming } from './describeAlert';

export interface AlertSubjectProps {
  target: AlertTarget;
  /** Names the date, such as the title of its book. */
  title: string;
}

/** Shows whether a date has an alert. A ringing bell marks a custom one. */
export function AlertBell(props: AlertSubjectProps & { onPress(): void }): ReactNode {
  const { target, title, onPress } = props;
  const { t } = useTranslation('alerts');
  const runtime = useRuntime();
  const isCustom = useLibrary((data) => getAlertSetting(data, target).mode === 'custom');
  const timing = useLibrary((data) => {
    const current = getAlertTiming(data, target);
    return current && describeTiming(current, runtime);
  });
  return (
    <IconButton
      icon={isCustom ? BellRing : timing ? Bell : BellOff}
      variant={isCustom ? 'tonal' : timing ? 'link' : 'quiet'}
      label={timing ? t('button.on', { title, timing }) : t('button.off', { title })}
      onPress={onPress}
    />
  );
}

/** A bell that opens the alert of one date. */
export function AlertButton(props: AlertSubjectProps): ReactNode {
  const { t } = useTranslation('alerts');
  const sheet = useSheet();
  return (
    <>
      <AlertBell {...props} onPress={sheet.open} />
      <Sheet {...sheet.control} title={t('sheet.title')}>
        <AlertForm {...props} onDone={sheet.close} />
      </Sheet>
    </>
  );
}
