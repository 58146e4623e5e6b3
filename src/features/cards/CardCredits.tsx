import type { ReactNode } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';

import type { Book } from '@/domain/records';

import { CardText } from './CardText';

interface CardCreditsProps {
  book: Book;
  /** Follows the authors. */
  pageLabel?: string | null;
  color: string;
  authorColor?: string;
  authorLineCount: number;
  styles: { credits: ViewStyle; title: TextStyle; author: TextStyle };
}

/** The title of the book over its authors, in the styles of one template. */
export function CardCredits(props: CardCreditsProps): ReactNode {
  const { book, pageLabel, color, authorColor = color, authorLineCount, styles } = props;
  return (
    <View style={styles.credits}>
      <CardText color={color} numberOfLines={2} style={styles.title}>
        {book.title}
      </CardText>
      <CardText color={authorColor} numberOfLines={authorLineCount} style={styles.author}>
        {[book.authors.join(', '), pageLabel].filter(Boolean).join(' · ')}
      </CardText>
    </View>
  );
}
