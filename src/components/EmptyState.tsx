import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import {
  coverMotifs,
  createStyles,
  getToneColors,
  radii,
  spacing,
  type Tone,
  useTheme,
} from '@/theme';

import { MotifShapes } from './cover/MotifShapes';
import { Column } from './Stack';
import { Text } from './Text';

const SIDE_BOOKS = [
  { transform: 'translate(8 28) rotate(-13) scale(0.28)', motif: coverMotifs[1]! },
  { transform: 'translate(117 15) rotate(13) scale(0.28)', motif: coverMotifs[3]! },
];

/** Three fanned books, the front one showing `icon`. */
function Illustration({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(colors, tone);
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={180} height={116} style={styles.sideBooks}>
        {SIDE_BOOKS.map(({ transform, motif }) => (
          <G key={transform} transform={transform}>
            <Rect width={200} height={300} rx={20} fill={colors.surfaceRaised} />
            <Rect x={28} y={36} width={110} height={16} rx={8} fill={colors.border} />
            <G opacity={0.3}>
              <MotifShapes motif={motif} color={foreground} />
            </G>
          </G>
        ))}
      </Svg>
      <View style={[styles.frontBook, { backgroundColor: background, borderColor: foreground }]}>
        <Icon size={30} color={foreground} strokeWidth={1.75} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The action buttons. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, tone = 'accent', title, message, children } = props;
  const styles = useStyles();
  return (
    <Column align="center" gap="xl" style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm" style={styles.content}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingVertical: spacing.xxl },
  content: { width: '100%', maxWidth: 310 },
  illustration: { width: 180, height: 116, alignItems: 'center' },
  sideBooks: { position: 'absolute' },
  frontBook: {
    width: 70,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderLeftWidth: 5,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
