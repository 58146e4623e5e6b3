import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/theme';

import { ListGroup } from './List';
import { Column, Row } from './Stack';

/** Pulses a layout of `SkeletonBlock`s that has the shape of the loading content. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible aria-busy aria-label={t('states.loading')} style={pulse}>
      <Column gap="lg">{children}</Column>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock(props: SkeletonBlockProps): ReactNode {
  const { width = '100%', height = 14, radius = radii.small } = props;
  const backgroundColor = useTheme().colors.surfaceRaised;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

interface SkeletonListProps {
  leading?: 'cover' | 'avatar';
  rowCount?: number;
}

export function SkeletonList({ leading = 'cover', rowCount = 5 }: SkeletonListProps): ReactNode {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ paddingVertical: spacing.md }}>
            {leading === 'cover' ? (
              <SkeletonBlock width={36} height={54} />
            ) : (
              <SkeletonBlock width={40} height={40} radius={radii.full} />
            )}
            <Column fill gap="sm">
              <SkeletonBlock width={index % 2 ? '50%' : '70%'} />
              <SkeletonBlock width="35%" height={11} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
