import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, fonts, radii, sizes, spacing, typography } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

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

/** A longer value gets a wider tile and smaller type. */
const MAX_TILE_VALUE_LENGTH = 5;

/** A large number over its label. Put two or three in a `Row` with `align="stretch"`. */
export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const maxLength = isLargeText ? MAX_TILE_VALUE_LENGTH - 1 : MAX_TILE_VALUE_LENGTH;
  const width = { flexGrow: Math.max(MAX_TILE_VALUE_LENGTH, value.length) };
  return (
    <View
      accessible
      aria-label={`${value} ${label}`}
      style={[styles.card, styles.tile, isLargeText && styles.narrowTile, width]}
    >
      <Text
        variant={value.length > maxLength ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tileValue}
      >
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
  tile: { flexBasis: 0, gap: 2, padding: spacing.md, borderRadius: radii.tile },
  narrowTile: { paddingHorizontal: spacing.sm },
  tileValue: { fontFamily: fonts.display, lineHeight: typography.title.lineHeight },
  sectionTitle: { flexShrink: 1 },
  sectionAction: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
