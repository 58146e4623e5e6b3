import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...props }: ViewProps & { onPress?(): void }): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

interface SectionProps {
  title: string;
  /** Muted text at the end of the heading. With `onPress` it is a button. */
  action?: { label: string; onPress?(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const styles = useStyles();
  const actionLabel = action && (
    <Text variant="label" color={action.onPress ? 'accent' : 'textMuted'}>
      {action.label}
    </Text>
  );
  return (
    <Column gap="md">
      <Row gap="md" justify="space-between">
        <Text variant="caption" role="heading" style={styles.sectionTitle}>
          {title}
        </Text>
        {action?.onPress ? (
          <Touchable onPress={action.onPress} style={styles.sectionAction}>
            {actionLabel}
          </Touchable>
        ) : (
          actionLabel
        )}
      </Row>
      {children}
    </Column>
  );
}

/** A large number over its label. Put two or three in a `Row` with `align="stretch"`. */
export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${value} ${label}`} style={[styles.card, styles.tile]}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="gridSmall" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tile: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radii.tile },
  sectionTitle: { flexShrink: 1 },
  sectionAction: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
