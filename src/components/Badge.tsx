import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radii, spacing, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactNode {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={13} color={foreground} />}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 36 }: IconTileProps): ReactNode {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const frame = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, frame, { backgroundColor: background }]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
