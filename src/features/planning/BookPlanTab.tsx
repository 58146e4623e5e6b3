import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { getDisplayStatus } from '@/domain/library/status';
import { getPlanStatus } from '@/domain/planning/status';
import type { Book } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { UnitSheet } from '@/features/progress/UnitSheet';
import { useBookRecords } from '@/features/progress/useBookRecords';
import { useToday } from '@/runtime/hooks';

import { BreakSheet } from './BreakSheet';
import { MilestoneList } from './tab/MilestoneList';
import { ProgressCard } from './tab/ProgressCard';
import { StatusCard } from './tab/StatusCard';
import { usePlanText } from './usePlanText';

export function BookPlanTab({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation(['planning', 'progress', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { formatSummary } = usePlanText();
  const breakSheet = useSheet();
  const unitSheet = useSheet();
  const records = useBookRecords(book);
  const status = getPlanStatus(book, records.plan, today);
  const isFinished = book.status === 'finished';
  const canEditPlan = Boolean(records.plan?.schedule) && !isFinished;
  const { current, total } = book.progress;
  const isProgressShown =
    getDisplayStatus(book) === 'finished' ? current === total : status !== null || current > 0;
  const params = { bookId: book.id };

  return (
    <>
      {!status && <StatusCard book={book} />}
      {isProgressShown && <ProgressCard records={records} status={status} />}
      {status && <MilestoneList key={status.schedule.createdAt} records={records} />}
      <ListGroup>
        {canEditPlan && (
          <ListRow
            icon={Pencil}
            title={t('tab.editPlan')}
            subtitle={status ? formatSummary(status.schedule) : undefined}
            onPress={() => navigation.navigate('PlanEditor', params)}
          />
        )}
        {status && status.state !== 'complete' && (
          <ListRow
            icon={TreePalm}
            tone="success"
            title={t('break.title')}
            subtitle={t('break.hint')}
            onPress={breakSheet.open}
          />
        )}
        <ListRow
          icon={History}
          tone="info"
          title={t('progress:history.title')}
          onPress={() => navigation.navigate('ProgressHistory', params)}
        />
        {!isFinished && (
          <ListRow
            icon={Ruler}
            tone="neutral"
            title={t('tab.trackBy')}
            value={t(`common:units.${book.progress.unit}`)}
            onPress={unitSheet.open}
          />
        )}
      </ListGroup>
      <BreakSheet {...breakSheet.control} bookId={book.id} />
      <UnitSheet {...unitSheet.control} book={book} />
    </>
  );
}
