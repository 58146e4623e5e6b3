import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BookStatus, CalendarDate } from '@/domain/records';

type StackParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type TabParams = {
  Home: undefined;
  Library: { status?: BookStatus } | undefined;
  Calendar: { date?: CalendarDate } | undefined;
  Community: { section?: 'feed' | 'clubs' | 'polls' } | undefined;
  You: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
