import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components';
import { getDisplayStatus } from '@/domain/library/status';
import { isAwaitingFinish } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { useProgressActions } from '@/features/progress/ProgressProvider';
import { useStatusActions } from '@/features/progress/useStatusActions';
import { useLibrary } from '@/runtime/hooks';

import { ReplanSheet } from './ReplanSheet';

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>;

/** The footer of Book detail: the main action for the book's status, and a second one. */
export function BookActions({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['planning', 'progress']);
  const navigation = useNavigation();
  const replanSheet = useSheet();
  const { openLogSheet, openFinishPrompt } = useProgressActions();
  const { setStatus, startNewRead, resumeBook } = useStatusActions(book);
  const hasSchedule = useLibrary((data) => Boolean(data.plans.get(book.id)?.schedule));

  function listActions(): [Action, Action?] {
    const log = { label: t('progress:log.title'), onPress: () => openLogSheet(book.id) };
    const readAgain = { label: t('progress:status.readAgain'), onPress: startNewRead };
    const status = getDisplayStatus(book);
    if (status === 'finished') {
      return [readAgain];
    }
    if (status === 'abandoned') {
      return [
        { label: t('progress:status.reopen'), onPress: () => setStatus('reading') },
        readAgain,
      ];
    }
    if (isAwaitingFinish(book)) {
      return [
        { label: t('progress:finish.confirm'), onPress: () => openFinishPrompt(book.id) },
        log,
      ];
    }
    if (status === 'paused') {
      const resume = () => resumeBook(replanSheet.open);
      return [{ label: t('progress:status.resume'), onPress: resume }, log];
    }
    const openEditor = () => navigation.navigate('PlanEditor', { bookId: book.id });
    return hasSchedule
      ? [log, { label: t('actions.replan'), icon: CalendarSync, onPress: replanSheet.open }]
      : [log, { label: t('actions.plan'), icon: CalendarPlus, onPress: openEditor }];
  }

  const [primary, secondary] = listActions();
  return (
    <>
      <Row wrap gap="sm">
        <Button {...primary} style={styles.primary} />
        {secondary && <Button {...secondary} variant="secondary" style={styles.secondary} />}
      </Row>
      <ReplanSheet {...replanSheet.control} book={book} />
    </>
  );
}

const styles = StyleSheet.create({
  primary: { flexGrow: 8, maxWidth: '100%' },
  secondary: { flexGrow: 1, maxWidth: '100%' },
});
