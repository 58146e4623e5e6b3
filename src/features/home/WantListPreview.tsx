import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Section, useContentLayout } from '@/components';
import { sortBooks } from '@/domain/library/sort';
import { LibraryTile } from '@/features/library/LibraryItem';
import { useLibrary } from '@/runtime/hooks';
import { spacing } from '@/theme';

/** One row of the newest books on the want list, as candidates for a first plan. */
export function WantListPreview(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { contentWidth } = useContentLayout();
  const books = useLibrary((data) => data.books);
  const wantList = useMemo(
    () =>
      sortBooks(
        [...books.values()].filter(({ status }) => status === 'want'),
        'recent',
        new Map(),
      ),
    [books],
  );
  const columnCount = Math.max(3, Math.floor(contentWidth / 120));
  const width = (contentWidth - spacing.md * (columnCount - 1)) / columnCount;
  const showAll = () =>
    navigation.navigate('Tabs', { screen: 'Library', params: { status: 'want' } });

  return (
    wantList.length > 0 && (
      <Section
        title={t('wantList')}
        action={{ label: t('common:actions.seeAll'), onPress: showAll }}
      >
        <Row gap="md" align="flex-start">
          {wantList.slice(0, columnCount).map((book) => (
            <LibraryTile key={book.id} book={book} width={width} />
          ))}
        </Row>
      </Section>
    )
  );
}
