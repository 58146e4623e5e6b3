import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { sizes } from '@/theme';

interface ReelProps {
  books: readonly Book[];
  /** The index of the centred cover. It is fractional during a spin. */
  position: SharedValue<number>;
}

function ReelCover(props: {
  book: Book;
  index: number;
  width: number;
  position: SharedValue<number>;
}) {
  const { book, index, width, position } = props;
  const placement = useAnimatedStyle(() => {
    const offset = index - position.get();
    const distance = Math.abs(offset);
    return {
      opacity: Math.max(0, 1 - distance * 0.5),
      transform: [
        { translateX: offset * width * 0.98 },
        { translateY: distance * distance * 10 },
        { rotate: `${offset * 7}deg` },
        { scale: Math.max(0.5, 1 - distance * 0.24) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.cover, placement]}>
      <BookCover book={book} width={width} />
    </Animated.View>
  );
}

export function Reel({ books, position }: ReelProps): ReactNode {
  const { height } = useWindowDimensions();
  const width = Math.round(Math.min(176, Math.max(104, height * 0.21)));
  return (
    <View collapsable={false} style={[styles.reel, { height: width * 1.5 + 24 }]}>
      {books.map((book, index) => (
        <ReelCover key={index} book={book} index={index} width={width} position={position} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reel: {
    marginHorizontal: -sizes.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  cover: { position: 'absolute' },
});
