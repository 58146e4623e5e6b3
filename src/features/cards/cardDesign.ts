import type { Book } from '@/domain/records';
import type { ColorScheme } from '@/theme';
import type { CardColors } from '@/theme/cards';

export type TemplateName = 'cover' | 'paper' | 'poster' | 'margin';
type CardFormat = 'square' | 'story';

export interface CardDesign {
  templateName: TemplateName;
  scheme: ColorScheme;
  format: CardFormat;
}

/**
 * A card is laid out at this size in points, and scaled down for the preview. Screens have at
 * least `EXPORT_SCALE` pixels per point, so the exported image is not enlarged.
 */
export const CARD_SIZES: Record<CardFormat, { width: number; height: number }> = {
  square: { width: 540, height: 540 },
  story: { width: 540, height: 960 },
};
export const EXPORT_SCALE = 2;

export interface TemplateProps {
  text: string;
  book: Book;
  /** "p. 12", or null without a page. */
  pageLabel: string | null;
  /** Marks the words as the reader's own. Null for a quote. */
  caption: string | null;
  colors: CardColors;
  isStory: boolean;
  /** Called when the text does not fit at the smallest size. */
  onTruncate(): void;
}
