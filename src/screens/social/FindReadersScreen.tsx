import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  EmptyState,
  HeaderStack,
  Screen,
  SearchField,
  Text,
} from '@/components';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/limits';
import { useDebouncedValue } from '@/features/common/useDebouncedValue';
import { useReaderSearch } from '@/features/social/queries';
import { FollowActions } from '@/features/social/ReaderActions';
import { ReaderList } from '@/features/social/ReaderList';
import type { ScreenProps } from '@/screens/ScreenProps';

export function FindReadersScreen({ navigation }: ScreenProps<'FindReaders'>): ReactNode {
  const { t } = useTranslation('social');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useReaderSearch(searchText);
  const heading = (
    <Text variant="caption" role="heading">
      {t(searchText ? 'search.matches' : 'search.newest')}
    </Text>
  );
  return (
    <Screen
      header={
        <HeaderStack>
          <BackHeader title={t('search.title')} />
          <SearchField
            label={t('search.field')}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </HeaderStack>
      }
    >
      <ReaderList
        query={query}
        Actions={FollowActions}
        header={query.isError || query.data?.length === 0 ? undefined : heading}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          >
            <Button
              label={t('search.shareProfile')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
