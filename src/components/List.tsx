import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { createStyles, radii, spacing, type Tone, useTheme } from '@/theme';

import { IconTile } from './Badge';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListItemFrameProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One slice of a `ListGroup`, for virtualised lists that render rows separately. */
export function ListItemFrame({ index, count, children }: ListItemFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** A card of rows with separators. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const count = Children.toArray(children).length;
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <ListItemFrame index={index} count={count}>
          {row}
        </ListItemFrame>
      ))}
    </View>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A cover or an avatar. It also makes the title bold. */
  leading?: ReactNode;
  /** A badge or a rating. It replaces the chevron. */
  badge?: ReactNode;
  /** Replaces the chevron. It lies outside the pressable area, so it can be a button. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, tone, leading, badge, trailing, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  // Large text needs the whole width, so `leading` moves above it, and `value` and `badge` below.
  const isStacked = useIsLargeText();
  const content = (
    <>
      {!isStacked && (leading ?? (icon && <IconTile icon={icon} tone={tone} size={32} />))}
      <Column fill>
        {isStacked && leading ? <Row style={styles.stackedLeading}>{leading}</Row> : null}
        <Text
          variant={leading ? 'bodyStrong' : 'bodyMedium'}
          color={tone === 'error' ? 'error' : 'text'}
          numberOfLines={isStacked ? 4 : 2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted" numberOfLines={isStacked ? 8 : 4}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && value ? <Text color="textMuted">{value}</Text> : null}
        {isStacked && badge ? <Row>{badge}</Row> : null}
      </Column>
      {!isStacked && value ? (
        <Text color="textMuted" align="right" numberOfLines={3} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {!isStacked && badge}
      {onPress && trailing === undefined && !badge && (
        <ChevronRight size={18} color={colors.textMuted} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
        />
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separator: { height: 1, backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedLeading: { paddingVertical: spacing.xs },
  value: { maxWidth: '55%' },
}));
