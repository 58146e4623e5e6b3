import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColors, radii, sizes, spacing, type Tone, useTheme } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner(props: BannerProps): ReactNode {
  const { tone = 'info', icon: Icon = Info, title, message, action } = props;
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const isLargeText = useIsLargeText();
  return (
    <Row
      gap="md"
      align="flex-start"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      {!isLargeText && <Icon size={19} color={foreground} />}
      <Column fill>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, !isLargeText && styles.compactAction]}
          >
            <Text variant="bodyStrong" style={{ color: foreground }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: radii.tile },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  compactAction: { marginBottom: -spacing.md },
});
