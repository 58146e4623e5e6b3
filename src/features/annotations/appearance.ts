import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Quote from 'lucide-react-native/icons/quote';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { AnnotationType } from '@/domain/records';
import type { Tone } from '@/theme';

export const TYPE_APPEARANCES: Record<AnnotationType, { icon: LucideIcon; tone: Tone }> = {
  quote: { icon: Quote, tone: 'accent' },
  note: { icon: StickyNote, tone: 'info' },
  theory: { icon: Lightbulb, tone: 'warning' },
  question: { icon: CircleQuestionMark, tone: 'success' },
};

/** More than any preview shows. Laying out all 100,000 characters of a text would be slow. */
const MAX_EXCERPT_LENGTH = 1_000;

export function getExcerpt(text: string): string {
  return text.slice(0, MAX_EXCERPT_LENGTH);
}
