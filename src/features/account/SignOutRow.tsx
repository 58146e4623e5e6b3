import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components';
import { useTheme } from '@/theme';

import { useSignOut } from './useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { confirmSignOut, signOut } = useSignOut();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (await confirmSignOut({ title: t('signOut.title'), confirmLabel: t('signOut.label') })) {
        await signOut();
      }
    },
  });

  return (
    <ListRow
      icon={LogOut}
      tone="neutral"
      title={t('signOut.label')}
      trailing={isPending ? <ActivityIndicator color={colors.textMuted} /> : null}
      onPress={isPending ? undefined : () => mutate()}
    />
  );
}
