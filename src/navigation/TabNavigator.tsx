import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { BottomEdgeContext } from '@/components';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import type { TabParams } from '@/screens/ScreenProps';
import { YouScreen } from '@/screens/settings/YouScreen';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: 'home',
  Library: 'library',
  Calendar: 'calendar',
  Community: 'community',
  You: 'you',
};

export function TabNavigator(): ReactNode {
  return (
    <BottomEdgeContext value="tabBar">
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Library" component={LibraryScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Community" component={CommunityScreen} />
        <Tabs.Screen name="You" component={YouScreen} />
      </Tabs.Navigator>
    </BottomEdgeContext>
  );
}
