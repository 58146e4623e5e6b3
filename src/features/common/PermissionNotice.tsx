import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import type { Permission } from '@/platform/core';
import { useServices } from '@/runtime/hooks';

/** Explains a denied permission and opens the system settings. */
export function PermissionNotice({ permission }: { permission: Permission }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={t(`permissions.${permission}.title`)}
      message={t(`permissions.${permission}.message`)}
      action={{ label: t('permissions.openSettings'), onPress: () => permissions.openSettings() }}
    />
  );
}
