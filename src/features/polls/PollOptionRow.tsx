import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text, Touchable } from '@/components';
import { BookCover } from '@/features/common/BookCover';
import { CoverLayout } from '@/features/common/CoverLayout';
import { useFormat } from '@/i18n/format';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import { PollImage } from './PollImage';
import type { PollOption } from './pollQueries';

interface PollOptionRowProps {
  option: PollOption;
  /** Replaces the authors, such as "Your vote". */
  note: string;
  /** Undefined while the results are hidden. */
  percent: number | undefined;
  isHighlighted: boolean;
  isPending: boolean;
  /** Omitted once the poll has closed. */
  onPress?(): void;
}

export function PollOptionRow(props: PollOptionRowProps): ReactNode {
  const { option, percent, isHighlighted, isPending, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormat();
  const barWidth = useAnimatedStyle(() => ({ width: withTiming(`${percent ?? 0}%`) }));
  const note = props.note || option.book?.authors.join(', ');
  const result = percent === undefined ? undefined : format.formatAmount(percent, 'percent');

  const frame = {
    'aria-label': [option.label, note, result].filter(Boolean).join(', '),
    style: [styles.option, isHighlighted && styles.highlighted],
  };
  const cover = option.imageMediaId ? (
    <PollImage mediaId={option.imageMediaId} size={88} />
  ) : (
    option.book && <BookCover book={option.book} width={44} />
  );
  const status = result ? (
    <Text variant="heading">{result}</Text>
  ) : (
    <Circle size={20} color={colors.textMuted} />
  );
  const content = (
    <>
      <Animated.View style={[styles.bar, isHighlighted && styles.highlightedBar, barWidth]} />
      <View style={[styles.content, !cover && styles.textContent]}>
        <CoverLayout
          cover={cover}
          trailing={isPending ? <ActivityIndicator color={colors.accent} /> : status}
        >
          <View>
            <Text variant="bodyStrong" numberOfLines={6}>
              {option.label}
            </Text>
            {note ? (
              <Text variant="small" color="textMuted" numberOfLines={2}>
                {note}
              </Text>
            ) : null}
          </View>
        </CoverLayout>
      </View>
    </>
  );
  return onPress ? (
    <Touchable {...frame} role="radio" aria-checked={isHighlighted} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame} accessible>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    borderRadius: radii.field + 2,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.surfaceRaised },
  highlightedBar: { backgroundColor: colors.accentTint },
  content: {
    minHeight: 54,
    justifyContent: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  textContent: { paddingLeft: spacing.lg },
}));
