import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  EmptyState,
  HeaderStack,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SearchField,
  SkeletonList,
} from '@/components';
import { CatalogResults } from '@/features/catalog/CatalogResults';
import { MAX_QUERY_LENGTH, useCatalogSearch } from '@/features/catalog/useCatalogSearch';
import { QueryView } from '@/features/common/QueryView';
import type { ScreenProps } from '@/screens/ScreenProps';

export function AddBookScreen({ navigation }: ScreenProps<'AddBook'>): ReactNode {
  const { t } = useTranslation('catalog');
  const [text, setText] = useState('');
  const search = useCatalogSearch(text);
  const query = text.trim();
  const enterManually = () => navigation.navigate('ManualBook', { title: query });

  return (
    <Screen
      header={
        <HeaderStack>
          <BackHeader title={t('add.title')} />
          <SearchField
            label={t('add.search')}
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </HeaderStack>
      }
    >
      <ScrollContent keyboardDismissMode="on-drag">
        <ListGroup>
          <ListRow
            icon={PenLine}
            title={t('add.manual')}
            subtitle={t('add.manualHint')}
            onPress={enterManually}
          />
          {query === '' && (
            <ListRow
              icon={FileUp}
              tone="info"
              title={t('add.import')}
              subtitle={t('add.importHint')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
        </ListGroup>
        {query === '' ? (
          <EmptyState icon={Search} title={t('add.introTitle')} message={t('add.introMessage')} />
        ) : (
          <QueryView query={search} skeleton={<SkeletonList />}>
            {(entries) => <CatalogResults entries={entries} onEnterManually={enterManually} />}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
