import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components';
import type { BookStatus } from '@/domain/records';
import { useFormat } from '@/i18n/format';

import { type Shelves, STATUSES } from './useShelves';

const ICONS = { want: Bookmark, reading: BookOpen, finished: BookCheck };

interface EmptyShelfProps {
  status: BookStatus;
  shelves: Shelves;
  isSearching: boolean;
  onSelectStatus(status: BookStatus): void;
}

/** An empty tab of a library that has books. It leads to the tabs that have some. */
export function EmptyShelf({
  status,
  shelves,
  isSearching,
  onSelectStatus,
}: EmptyShelfProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const format = useFormat();
  const navigation = useNavigation();
  const otherStatus = STATUSES.find((other) => shelves[other].length > 0);
  const textKey = isSearching ? 'noMatch' : (`empty.${status}` as const);
  return (
    <EmptyState
      icon={isSearching ? SearchX : ICONS[status]}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      {otherStatus ? (
        <Button
          variant="secondary"
          label={t('noMatch.elsewhere', {
            value: format.formatNumber(shelves[otherStatus].length),
            status: t(`common:status.${otherStatus}`),
          })}
          onPress={() => onSelectStatus(otherStatus)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('firstBook.catalog')}
          onPress={() => navigation.navigate('AddBook')}
        />
      )}
    </EmptyState>
  );
}
