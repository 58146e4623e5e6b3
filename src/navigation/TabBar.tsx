import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text, Touchable } from '@/components';
import type { TabParams } from '@/screens/ScreenProps';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

const TABS = {
  Home: { icon: House, labelKey: 'tabs.home' },
  Library: { icon: Library, labelKey: 'tabs.library' },
  Calendar: { icon: CalendarDays, labelKey: 'tabs.calendar' },
  Community: { icon: Users, labelKey: 'tabs.community' },
  You: { icon: CircleUser, labelKey: 'tabs.you' },
} as const;

/** Android docks the bar and highlights the icon; iOS floats a capsule and highlights the tab. */
const isDocked = Platform.OS === 'android';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = isDocked ? insets.bottom : Math.max(insets.bottom - spacing.md, spacing.md);

  return (
    <View
      pointerEvents="box-none"
      style={[styles.host, isDocked ? styles.dock : styles.margin, { paddingBottom }]}
    >
      <View role="tablist" style={[styles.bar, !isDocked && styles.capsule]}>
        {state.routes.map((route, index) => {
          const { icon: Icon, labelKey } = TABS[route.name as keyof TabParams];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          const select = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={select}
              style={[styles.tab, isSelected && !isDocked && styles.highlight]}
            >
              <View style={isDocked && [styles.indicator, isSelected && styles.highlight]}>
                <Icon size={21} color={colors[color]} strokeWidth={1.8} />
              </View>
              <Text variant="gridCaption" color={color} numberOfLines={1}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  dock: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  margin: { paddingHorizontal: spacing.md },
  bar: { width: '100%', maxWidth: 480, height: sizes.tabBar, flexDirection: 'row' },
  capsule: {
    padding: 5,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.full,
  },
  indicator: { paddingHorizontal: spacing.lg, paddingVertical: 5, borderRadius: radii.full },
  highlight: { backgroundColor: colors.accentTint },
}));
