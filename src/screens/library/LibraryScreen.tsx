import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Dices from 'lucide-react-native/icons/dices';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FloatingButton,
  IconButton,
  ListGroup,
  ListRow,
  OptionCard,
  Screen,
  SearchField,
  SegmentedControl,
  Sheet,
  TabHeader,
} from '@/components';
import { SORT_ORDERS } from '@/domain/library/sort';
import type { BookStatus } from '@/domain/records';
import { useDevicePreference } from '@/features/common/useDevicePreference';
import { useSheet } from '@/features/common/useSheet';
import { EmptyShelf } from '@/features/library/EmptyShelf';
import { FirstBookPrompt } from '@/features/library/FirstBookPrompt';
import { LAYOUTS, Shelf } from '@/features/library/Shelf';
import { STATUSES, useShelves } from '@/features/library/useShelves';
import { useFormat } from '@/i18n/format';
import { useLibrary } from '@/runtime/hooks';
import type { TabScreenProps } from '@/screens/ScreenProps';
import { spacing } from '@/theme';

/** Until the user picks a tab, the first of these that has books is shown. */
const DEFAULT_STATUSES = ['reading', 'want', 'finished'] as const;

export function LibraryScreen({ route, navigation }: TabScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const format = useFormat();
  const viewSheet = useSheet();
  const bookCount = useLibrary((data) => data.books.size);
  const [order, setOrder] = useDevicePreference('librarySort', SORT_ORDERS);
  const [layout, setLayout] = useDevicePreference('libraryLayout', LAYOUTS);
  const [query, setQuery] = useState<string | null>(null);
  const shelves = useShelves(order, query ?? '');
  const status =
    STATUSES.find((name) => name === route.params?.status) ??
    DEFAULT_STATUSES.find((name) => shelves[name].length > 0) ??
    'want';
  const selectStatus = (value: BookStatus) => navigation.setParams({ status: value });

  const actions = bookCount > 0 && (
    <>
      <IconButton
        icon={query === null ? Search : X}
        label={t(query === null ? 'search' : 'closeSearch')}
        onPress={() => setQuery(query === null ? '' : null)}
      />
      <IconButton icon={ArrowUpDown} label={t('view.title')} onPress={viewSheet.open} />
    </>
  );
  const header = (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      <TabHeader
        caption={t('count', { count: bookCount })}
        title={t('common:tabs.library')}
        actions={actions}
      />
      {query !== null && (
        <SearchField
          autoFocus
          label={t('search')}
          placeholder={t('searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <SegmentedControl
        options={STATUSES.map((value) => ({
          value,
          label: t('tab', {
            status: t(`common:status.${value}`),
            value: format.formatNumber(shelves[value].length),
          }),
        }))}
        value={status}
        onChange={selectStatus}
      />
    </Column>
  );
  const rouletteRow = (
    <ListGroup>
      <ListRow
        icon={Dices}
        title={t('roulette.title')}
        subtitle={t('roulette.message')}
        onPress={() => navigation.navigate('Roulette')}
      />
    </ListGroup>
  );
  const emptyShelf = (
    <EmptyShelf
      status={status}
      shelves={shelves}
      isSearching={!!query}
      onSelectStatus={selectStatus}
    />
  );

  return (
    <Screen header={header}>
      <Shelf
        key={`${status}-${order}`}
        books={shelves[status]}
        layout={layout}
        header={status === 'want' && query === null && bookCount > 0 ? rouletteRow : null}
        empty={bookCount === 0 ? <FirstBookPrompt /> : emptyShelf}
      />
      <FloatingButton label={t('addBook')} onPress={() => navigation.navigate('AddBook')} />
      <Sheet {...viewSheet.control} title={t('view.title')}>
        <SegmentedControl
          options={LAYOUTS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={layout}
          onChange={setLayout}
        />
        <Column gap="sm" role="radiogroup">
          {SORT_ORDERS.map((value) => (
            <OptionCard
              key={value}
              label={t(`view.${value === 'title' ? 'byTitle' : value}`)}
              isSelected={value === order}
              onPress={() => {
                setOrder(value);
                viewSheet.close();
              }}
            />
          ))}
        </Column>
      </Sheet>
    </Screen>
  );
}
