import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { cardShadowColor } from '@/theme/cards';

interface CardCoverProps {
  book: Book;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** The shadow sets the cover off from a card of the same colour. */
export function CardCover({ book, width, style }: CardCoverProps): ReactNode {
  const shadow = { borderRadius: width * 0.055, boxShadow: `0 4px 14px ${cardShadowColor}` };
  return (
    <View style={[shadow, style]}>
      <BookCover book={book} width={width} />
    </View>
  );
}
