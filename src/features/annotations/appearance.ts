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
