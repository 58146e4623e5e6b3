import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
} from '@/components';
import { updateProfile } from '@/domain/changes';
import { SignOutRow } from '@/features/account/SignOutRow';
import { useCommit } from '@/features/common/useCommit';
import { DataRows } from '@/features/settings/DataRows';
import { useIsPending } from '@/features/social/syncState';
import { useFormat } from '@/i18n/format';
import { useAccount, useLibrary, useServices } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'social']);
  const format = useFormat();
  const commit = useCommit();
  const { email, userId } = useAccount();
  const isPrivacyPending = useIsPending('profile', userId, 'isPublic');
  const { appVersion } = useServices().configuration;
  const { theme, isPublic, reminderTime } = useLibrary((data) => data.profile);

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScrollContent>
        <Section title={t('theme.title')}>
          <SegmentedControl
            options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={theme}
            onChange={(value) => commit(updateProfile({ theme: value }))}
          />
        </Section>
        <Section title={t('reminders.title')}>
          <ListGroup>
            <ListRow
              icon={Bell}
              title={t('reminders.alerts')}
              value={reminderTime ? format.formatTime(reminderTime) : undefined}
              onPress={() => navigate('Alerts')}
            />
            <ListRow
              icon={LayoutGrid}
              title={t('reminders.widgets')}
              subtitle={t('reminders.rotation')}
              onPress={() => navigate('WidgetSettings')}
            />
          </ListGroup>
        </Section>
        <Section title={t('privacy.title')}>
          <ListGroup>
            <ListRow
              icon={Eye}
              tone="info"
              title={t('privacy.defaults')}
              subtitle={t(
                isPrivacyPending
                  ? 'social:pending'
                  : isPublic
                    ? 'privacy.public'
                    : 'privacy.private',
              )}
              onPress={() => navigate('Privacy')}
            />
            <ListRow
              icon={Link}
              tone="info"
              title={t('privacy.links')}
              onPress={() => navigate('ActiveLinks')}
            />
            <ListRow
              icon={Ban}
              tone="info"
              title={t('privacy.blocked')}
              onPress={() => navigate('BlockedReaders')}
            />
          </ListGroup>
        </Section>
        <Section title={t('data.title')}>
          <ListGroup>
            <ListRow
              icon={RefreshCw}
              tone="success"
              title={t('data.sync')}
              onPress={() => navigate('SyncStatus')}
            />
          </ListGroup>
          <DataRows />
        </Section>
        <Section title={t('about.title')}>
          <ListGroup>
            <ListRow icon={Info} tone="neutral" title={t('about.version')} value={appVersion} />
            <ListRow
              icon={Scale}
              tone="neutral"
              title={t('about.licences')}
              onPress={() => navigate('Licences')}
            />
          </ListGroup>
        </Section>
        <Section title={t('account.title')}>
          <ListGroup>
            <ListRow
              icon={UserPen}
              tone="neutral"
              title={t('you.editProfile')}
              subtitle={email ?? undefined}
              onPress={() => navigate('EditProfile')}
            />
            <SignOutRow />
            <ListRow
              icon={Trash}
              tone="error"
              title={t('account.delete')}
              onPress={() => navigate('DeleteAccount')}
            />
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
