import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

/** Keeps part of the previous segment in view when the control scrolls. */
const SEGMENT_SCROLL_MARGIN = 64;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** The segments share the width, and scroll when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());

  function scrollToSegment(segment: Value): void {
    const x = (offsets.current.get(segment) ?? 0) - SEGMENT_SCROLL_MARGIN;
    scrollView.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  function handleLayout(segment: Value, { nativeEvent }: LayoutChangeEvent): void {
    offsets.current.set(segment, nativeEvent.layout.x);
    if (segment === value) {
      scrollToSegment(segment);
    }
  }

  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        ref={scrollView}
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={(event) => handleLayout(option.value, event)}
              onPress={() => {
                scrollToSegment(option.value);
                onChange(option.value);
              }}
              style={styles.segmentTarget}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <Text variant="gridLabel" color={isSelected ? 'text' : 'textMuted'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

interface ChoiceProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress(): void;
}

/** A toggle when `isSelected` is given, and a small button otherwise. */
export function Chip({ label, icon: Icon, isSelected, onPress }: ChoiceProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={15} color={colors[color]} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.chipLabel}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls under the page gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** One of several explained choices. */
export function OptionCard(props: ChoiceProps & { description?: string }): ReactNode {
  const { label, description, icon: Icon, isSelected = false, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.optionCard, isSelected && styles.selected]}
    >
      {Icon && !isLargeText && (
        <Icon size={20} color={isSelected ? colors.accent : colors.textMuted} />
      )}
      <Column fill>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        ) : null}
      </Column>
      {isSelected ? (
        <CircleCheck size={20} color={colors.accent} />
      ) : (
        !Icon && <Circle size={20} strokeWidth={1.5} color={colors.textMuted} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  segments: { flexGrow: 1, paddingHorizontal: 3 },
  segmentTarget: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  chipScroller: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  chips: { paddingHorizontal: sizes.gutter, gap: spacing.sm },
  chipTarget: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: Platform.OS === 'android' ? spacing.sm : radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chipLabel: { flexShrink: 1 },
  optionCard: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
