import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  ProgressRing,
  Row,
  Sheet,
  Text,
  TextField,
} from '@/components';
import { updateProfile } from '@/domain/changes';
import { MAX_YEARLY_GOAL } from '@/domain/limits';
import { countFinishesBy, type Finish } from '@/domain/stats/summary';
import { useCommit } from '@/features/common/useCommit';
import { useSheet } from '@/features/common/useSheet';
import { useFormat } from '@/i18n/format';
import { useLibrary, useToday } from '@/runtime/hooks';

function GoalForm({ goal, onDone }: { goal: number | null; onDone(): void }): ReactNode {
  const { t } = useTranslation(['stats', 'common']);
  const format = useFormat();
  const commit = useCommit();
  const [text, setText] = useState(String(goal ?? ''));
  const [isInvalid, setInvalid] = useState(false);

  async function saveGoal(yearlyGoal: number | null): Promise<void> {
    const isValid =
      yearlyGoal === null ||
      (Number.isInteger(yearlyGoal) && yearlyGoal >= 1 && yearlyGoal <= MAX_YEARLY_GOAL);
    setInvalid(!isValid);
    if (isValid && (await commit(updateProfile({ yearlyGoal })))) {
      onDone();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('goal.label')}
        keyboardType="number-pad"
        value={text}
        onChangeText={setText}
        error={
          isInvalid ? t('goal.invalid', { limit: format.formatNumber(MAX_YEARLY_GOAL) }) : undefined
        }
      />
      <Button label={t('common:actions.save')} onPress={() => saveGoal(Number(text))} />
      {goal !== null && (
        <Button variant="quiet" label={t('goal.remove')} onPress={() => saveGoal(null)} />
      )}
    </>
  );
}

export function YearlyGoal({ finishes }: { finishes: Finish[] }): ReactNode {
  const { t } = useTranslation('stats');
  const format = useFormat();
  const sheet = useSheet();
  const goal = useLibrary((data) => data.profile.yearlyGoal);
  const year = useToday().slice(0, 4);
  const finishedCount = countFinishesBy(finishes, 4).get(year) ?? 0;
  const title = t('goal.title', { year });
  const formatBooks = (count: number) => t('books', { count });

  return (
    <>
      {goal === null ? (
        <ListGroup>
          <ListRow
            icon={Target}
            title={t('goal.set')}
            subtitle={t('goal.hint')}
            onPress={sheet.open}
          />
        </ListGroup>
      ) : (
        <Card onPress={sheet.open}>
          <Row gap="lg">
            <ProgressRing
              label={title}
              fraction={finishedCount / goal}
              color={finishedCount >= goal ? 'success' : 'accent'}
            >
              <Text variant="gridLabel">
                {format.formatAmount(Math.floor((100 * finishedCount) / goal), 'percent')}
              </Text>
            </ProgressRing>
            <Column fill>
              <Text variant="caption">{title}</Text>
              <Text variant="title">
                {t('goal.progress', {
                  finished: format.formatNumber(finishedCount),
                  books: formatBooks(goal),
                })}
              </Text>
              <Text variant="small" color="textMuted">
                {finishedCount >= goal
                  ? t('goal.reached')
                  : t('goal.remaining', { books: formatBooks(goal - finishedCount) })}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
      <Sheet {...sheet.control} title={title}>
        <GoalForm goal={goal} onDone={sheet.close} />
      </Sheet>
    </>
  );
}
