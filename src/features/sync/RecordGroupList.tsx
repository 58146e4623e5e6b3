import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { BookRow } from '@/features/common/BookRow';
import { useFormat } from '@/i18n/format';
import { useAccount } from '@/runtime/hooks';
import type { StoredRecord } from '@/state/library/storedRecord';

import { groupByBook, type RecordGroup } from './groupByBook';

/** An import can queue thousands of books. */
const MAX_ROW_COUNT = 20;

interface RecordGroupListProps {
  records: readonly StoredRecord[];
  describeGroup(group: RecordGroup): string;
}

/** One row for each book that `records` belong to. */
export function RecordGroupList({ records, describeGroup }: RecordGroupListProps): ReactNode {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormat();
  const { navigate } = useNavigation();
  const { library } = useAccount();
  const groups = useMemo(() => groupByBook(records, library.records), [library, records]);
  const hiddenCount = groups.length - MAX_ROW_COUNT;
  return (
    <ListGroup>
      {groups.slice(0, MAX_ROW_COUNT).map((group) => {
        const { book, isBookRemoved } = group;
        const subtitle = describeGroup(group);
        return book ? (
          <BookRow
            key={book.id}
            book={book}
            subtitle={subtitle}
            onPress={isBookRemoved ? undefined : () => navigate('Book', { bookId: book.id })}
          />
        ) : (
          <ListRow key="settings" icon={Settings} title={t('settings')} subtitle={subtitle} />
        );
      })}
      {hiddenCount > 0 && <ListRow title={t('more', { value: formatNumber(hiddenCount) })} />}
    </ListGroup>
  );
}
