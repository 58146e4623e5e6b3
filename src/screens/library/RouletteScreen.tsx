import Dices from 'lucide-react-native/icons/dices';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  Screen,
  ScrollContent,
} from '@/components';
import {
  filterCandidates,
  LENGTHS,
  MEDIUM_PAGE_LIMIT,
  type RouletteFilter,
  SHORT_PAGE_LIMIT,
} from '@/domain/roulette/roulette';
import { rankBooks } from '@/domain/stats/ranking';
import { RouletteWheel } from '@/features/roulette/RouletteWheel';
import { useLibrary } from '@/runtime/hooks';
import type { ScreenProps } from '@/screens/ScreenProps';

const NO_FILTER: RouletteFilter = { length: null, genre: null };
const MAX_GENRE_COUNT = 20;

export function RouletteScreen({ navigation }: ScreenProps<'Roulette'>): ReactNode {
  const { t } = useTranslation('roulette');
  const books = useLibrary((data) => data.books);
  const [filter, setFilter] = useState(NO_FILTER);
  const wantList = useMemo(
    () => [...books.values()].filter((book) => book.status === 'want'),
    [books],
  );
  const genres = useMemo(() => rankBooks(wantList, (book) => book.genre).entries, [wantList]);
  const candidates = useMemo(() => filterCandidates(wantList, filter), [wantList, filter]);

  const getChipProps = <Key extends keyof RouletteFilter>(
    key: Key,
    value: RouletteFilter[Key],
  ) => ({
    isSelected: filter[key] === value,
    onPress: () => setFilter({ ...filter, [key]: filter[key] === value ? null : value }),
  });

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScrollContent>
        {wantList.length > 1 && (
          <Column>
            <ChipRow>
              {LENGTHS.map((length) => (
                <Chip
                  key={length}
                  label={t(`length.${length}`, {
                    short: SHORT_PAGE_LIMIT,
                    medium: MEDIUM_PAGE_LIMIT,
                  })}
                  {...getChipProps('length', length)}
                />
              ))}
            </ChipRow>
            <ChipRow>
              {genres.slice(0, MAX_GENRE_COUNT).map(({ name }) => (
                <Chip key={name} label={name} {...getChipProps('genre', name)} />
              ))}
            </ChipRow>
          </Column>
        )}
        {candidates.length > 0 && (
          <RouletteWheel key={JSON.stringify(filter)} candidates={candidates} />
        )}
        {candidates.length === 0 && wantList.length > 0 && (
          <EmptyState icon={Dices} title={t('noMatch.title')} message={t('noMatch.message')}>
            <Button
              variant="secondary"
              label={t('noMatch.action')}
              onPress={() => setFilter(NO_FILTER)}
            />
          </EmptyState>
        )}
        {wantList.length === 0 && (
          <EmptyState icon={Dices} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => navigation.navigate('AddBook')} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
