import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { ProgressProvider } from '@/features/progress/ProgressProvider';
import { useRuntime } from '@/runtime/hooks';
import { useTheme } from '@/theme';

import { stackRoutes } from './routes';
import { TAB_PATHS, TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const routes = Object.entries(stackRoutes) as [
  string,
  { component: ComponentType; path?: string },
][];

const linkConfiguration: LinkingOptions<ReactNavigation.RootParamList>['config'] = {
  screens: {
    Tabs: { screens: TAB_PATHS },
    ...Object.fromEntries(routes.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
  },
};

export function RootNavigator(): ReactNode {
  const { incomingLinks } = useRuntime();
  const { scheme, colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const pendingPath = useStore(incomingLinks.store, (state) => state.pendingPath);

  useEffect(() => {
    if (!isReady || pendingPath === null) {
      return;
    }
    incomingLinks.clearPendingPath();
    const state = getStateFromPath(pendingPath, linkConfiguration);
    const action = state && getActionFromState(state);
    if (action) {
      navigation.dispatch(action);
    }
  }, [incomingLinks, navigation, isReady, pendingPath]);

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setReady(true)}>
      <ProgressProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {routes.map(([name, { component }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              // A link to other parameters opens a new screen instead of changing an open form.
              getId={({ params }) => JSON.stringify(params)}
            />
          ))}
        </Stack.Navigator>
      </ProgressProvider>
    </NavigationContainer>
  );
}
