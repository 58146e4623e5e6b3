import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column, IconButton, Row, Text } from '@/components';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { useMediaFile } from './useMediaUri';

const BUTTON_SCALE = 2.5;
const MAX_SCALE = 6;

interface ZoomablePhotoProps {
  mediaId: string;
  width: number;
  height: number;
  /** A button beside the zoom button. */
  action?: ReactNode;
}

/** Keeps its zoom and position, so that the reader can copy a passage line by line. */
export function ZoomablePhoto({ mediaId, width, height, action }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const file = useMediaFile(mediaId, 'image');
  const [isZoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(setZoomed, scale.get() > 1),
  });
  // Unless the photo is zoomed, a drag scrolls the screen.
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  function toggleZoom(): void {
    scale.set(withTiming(isZoomed ? 1 : BUTTON_SCALE));
    setZoomed(!isZoomed);
  }

  return (
    <View style={[styles.frame, { minHeight: height }]}>
      {file.uri ? (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[StyleSheet.absoluteFill, transform]}>
              <Image
                accessible
                aria-label={t('image.label')}
                source={{ uri: file.uri }}
                resizeMode="contain"
                // By default Android decodes at the size of the frame, which blurs when zoomed.
                resizeMethod="scale"
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      ) : file.isUnavailable ? (
        <Column align="center" gap="sm" style={styles.message}>
          <ImageOff size={24} color={colors.textMuted} />
          <Text variant="small" color="textMuted" align="center">
            {t('image.unavailable')}
          </Text>
        </Column>
      ) : (
        <ActivityIndicator color={colors.textMuted} />
      )}
      <Row gap="sm" style={styles.buttons}>
        {file.uri !== null && (
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(isZoomed ? 'image.zoomOut' : 'image.zoomIn')}
            onPress={toggleZoom}
          />
        )}
        {action}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { padding: spacing.lg, paddingHorizontal: sizes.touchTarget + spacing.md },
  buttons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
