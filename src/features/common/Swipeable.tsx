import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

interface SwipeableProps {
  onSwipe(direction: 'left' | 'right'): void;
  children: ReactNode;
}

/** Reports horizontal swipes and leaves vertical ones to the enclosing scroll view. */
export function Swipeable({ onSwipe, children }: SwipeableProps): ReactNode {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 'left' : 'right');
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
