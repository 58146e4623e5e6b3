import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet, type SheetControl } from '@/components';
import { type DisplayStatus, getDisplayStatus } from '@/domain/library/status';
import { getUnloggedAmount } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { ReplanSheet } from '@/features/planning/ReplanSheet';
import { useFormat } from '@/i18n/format';

import { UnitSheet } from './UnitSheet';
import { useBookRecords } from './useBookRecords';
import { useStatusActions } from './useStatusActions';

const ACTIONS_BY_STATUS = {
  want: ['start', 'finish', 'abandon', 'changeUnit'],
  reading: ['finish', 'pause', 'abandon', 'want', 'changeUnit'],
  paused: ['resume', 'finish', 'abandon', 'want', 'changeUnit'],
  finished: ['readAgain', 'reopen', 'abandon', 'want'],
  abandoned: ['reopen', 'readAgain', 'finish', 'want'],
} as const satisfies Record<DisplayStatus, string[]>;

type StatusAction = (typeof ACTIONS_BY_STATUS)[DisplayStatus][number];

export function StatusSheet({ book, ...sheet }: SheetControl & { book: Book }): ReactNode {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const unitSheet = useSheet();
  const replanSheet = useSheet();
  const { setStatus, startNewRead, resumeBook } = useStatusActions(book);
  const unloggedAmount = getUnloggedAmount(useBookRecords(book));
  const amount = format.formatAmount(unloggedAmount, book.progress.unit);

  const items: Record<StatusAction, Omit<MenuItem, 'label'>> = {
    start: { icon: BookOpen, onPress: () => setStatus('reading') },
    resume: { icon: CirclePlay, onPress: () => resumeBook(replanSheet.open) },
    reopen: {
      icon: BookOpen,
      description: t('status.reopenHint'),
      onPress: () => setStatus('reading'),
    },
    pause: {
      icon: CirclePause,
      tone: 'warning',
      description: t('status.pauseHint'),
      onPress: () => setStatus('paused'),
    },
    finish: {
      icon: CircleCheck,
      tone: 'success',
      description: unloggedAmount > 0 ? t('status.finishHint', { amount }) : undefined,
      onPress: () => setStatus('finished'),
    },
    abandon: {
      icon: CircleSlash,
      tone: 'neutral',
      description: t('status.abandonHint'),
      onPress: () => setStatus('abandoned'),
    },
    want: { icon: Bookmark, tone: 'info', onPress: () => setStatus('want') },
    readAgain: { icon: RotateCcw, description: t('status.readAgainHint'), onPress: startNewRead },
    changeUnit: { icon: Ruler, tone: 'neutral', onPress: unitSheet.open },
  };

  return (
    <>
      <MenuSheet
        {...sheet}
        title={t('status.title')}
        items={ACTIONS_BY_STATUS[getDisplayStatus(book)].map((action) => ({
          ...items[action],
          label: t(`status.${action}`),
        }))}
      />
      <UnitSheet {...unitSheet.control} book={book} />
      <ReplanSheet {...replanSheet.control} book={book} />
    </>
  );
}
