import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dices from 'lucide-react-native/icons/dices';
import Quote from 'lucide-react-native/icons/quote';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  StatTile,
  TabHeader,
} from '@/components';
import { getPeriodStart } from '@/domain/stats/computeStats';
import { computeCurrentStreak } from '@/domain/stats/streak';
import { countFinishesBy, listFinishes, summarizePeriod } from '@/domain/stats/summary';
import { UserAvatar } from '@/features/common/UserAvatar';
import { DataRows } from '@/features/settings/DataRows';
import { FollowSummary } from '@/features/social/FollowSummary';
import { SyncIndicator } from '@/features/sync/SyncIndicator';
import { useFormat } from '@/i18n/format';
import { useAccount, useLibrary, useToday } from '@/runtime/hooks';
import type { TabScreenProps } from '@/screens/ScreenProps';

export function YouScreen({ navigation: { navigate } }: TabScreenProps<'You'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { formatNumber } = useFormat();
  const { email } = useAccount();
  const today = useToday();
  const year = today.slice(0, 4);
  const data = useLibrary((state) => state);
  const { profile, annotations } = data;
  const figures = useMemo(
    () => ({
      streak: computeCurrentStreak(data, today),
      pageCount: summarizePeriod(data, getPeriodStart(30, today), today).pageCount,
      finishedCount: countFinishesBy(listFinishes(data.books), 4).get(year) ?? 0,
    }),
    [data, today, year],
  );

  const actions = (
    <>
      <SyncIndicator />
      <IconButton icon={Settings} label={t('title')} onPress={() => navigate('Settings')} />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader caption={t('you.caption')} title={t('common:tabs.you')} actions={actions} />
      }
    >
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<UserAvatar user={profile} size={56} />}
            title={profile.displayName || t('you.addName')}
            subtitle={email ?? t('you.editProfile')}
            onPress={() => navigate('EditProfile')}
          />
        </ListGroup>
        <FollowSummary />
        <Row gap="sm" align="stretch">
          <StatTile value={formatNumber(figures.streak)} label={t('you.streak')} />
          <StatTile value={formatNumber(figures.pageCount)} label={t('you.pagesThisMonth')} />
          <StatTile
            value={formatNumber(figures.finishedCount)}
            label={t('you.finishedIn', { year })}
          />
        </Row>
        <ListGroup>
          <ListRow icon={ChartColumn} title={t('you.stats')} onPress={() => navigate('Stats')} />
          <ListRow
            icon={Quote}
            title={t('you.annotations')}
            value={annotations.size > 0 ? formatNumber(annotations.size) : undefined}
            onPress={() => navigate('Annotations')}
          />
          <ListRow icon={Dices} title={t('you.roulette')} onPress={() => navigate('Roulette')} />
          <ListRow icon={Bell} title={t('you.alerts')} onPress={() => navigate('Alerts')} />
        </ListGroup>
        <DataRows />
      </ScrollContent>
    </Screen>
  );
}
