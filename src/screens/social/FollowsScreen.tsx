import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  EmptyState,
  HeaderStack,
  Screen,
  SegmentedControl,
} from '@/components';
import { useReaderList } from '@/features/social/queries';
import { FollowActions, FollowerActions, RequestActions } from '@/features/social/ReaderActions';
import { ReaderList } from '@/features/social/ReaderList';
import type { ScreenProps } from '@/screens/ScreenProps';

const LISTS = ['followers', 'following', 'requests'] as const;
export type FollowList = (typeof LISTS)[number];

const ACTIONS = { followers: FollowerActions, following: FollowActions, requests: RequestActions };

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>): ReactNode {
  const { t } = useTranslation('social');
  const [list, setList] = useState(LISTS.find((name) => name === route.params.list) ?? 'followers');
  const query = useReaderList(list);
  const nextStep =
    list === 'following'
      ? { label: t('search.title'), onPress: () => navigation.navigate('FindReaders') }
      : { label: t('search.shareProfile'), onPress: () => navigation.navigate('Privacy') };
  return (
    <Screen
      header={
        <HeaderStack>
          <BackHeader title={t('lists.title')} />
          <SegmentedControl
            options={LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
            value={list}
            onChange={setList}
          />
        </HeaderStack>
      }
    >
      <ReaderList
        key={list}
        query={query}
        Actions={ACTIONS[list]}
        empty={
          <EmptyState
            icon={Users}
            title={t(`lists.empty.${list}.title`)}
            message={t(`lists.empty.${list}.message`)}
          >
            <Button {...nextStep} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
