import BookOpen from 'lucide-react-native/icons/book-open';
import Link from 'lucide-react-native/icons/link';
import Quote from 'lucide-react-native/icons/quote';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Vote from 'lucide-react-native/icons/vote';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  EmptyState,
  ListContent,
  ListItemFrame,
  ListRow,
  Screen,
  ScrollContent,
  SkeletonList,
  Text,
} from '@/components';
import { QueryError } from '@/features/common/QueryView';
import { useRefreshState } from '@/features/common/useRefreshState';
import { useSheet } from '@/features/common/useSheet';
import { ListedLinkSheet } from '@/features/sharing/ListedLinkSheet';
import { type ListedLink, useListedLinks } from '@/features/sharing/useListedLinks';
import type { ScreenProps } from '@/screens/ScreenProps';

const APPEARANCES = {
  profile: { icon: User, tone: 'success' },
  book: { icon: BookOpen, tone: 'accent' },
  card: { icon: Quote, tone: 'warning' },
  invite: { icon: Users, tone: 'info' },
  poll: { icon: Vote, tone: 'info' },
} as const;

export function ActiveLinksScreen({ navigation }: ScreenProps<'ActiveLinks'>): ReactNode {
  const { t } = useTranslation('sharing');
  const { links, queries } = useListedLinks();
  const sheet = useSheet();
  const [selectedLink, setSelectedLink] = useState<ListedLink | null>(null);
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  const refreshState = useRefreshState(refetch);
  const failedQuery = queries.find((query) => query.isError);

  function openLink(link: ListedLink): void {
    setSelectedLink(link);
    sheet.open();
  }

  return (
    <Screen header={<BackHeader title={t('links.title')} />}>
      {queries.every((query) => query.isSuccess) ? (
        <ListContent
          data={links}
          keyExtractor={(link) => link.url}
          {...refreshState}
          ListHeaderComponent={
            links.length > 0 ? <Text color="textMuted">{t('links.introduction')}</Text> : null
          }
          ListEmptyComponent={
            <EmptyState icon={Link} title={t('links.emptyTitle')} message={t('links.emptyMessage')}>
              <Button
                label={t('links.openLibrary')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
              />
            </EmptyState>
          }
          renderItem={({ item, index }) => (
            <ListItemFrame index={index} count={links.length}>
              <ListRow
                {...APPEARANCES[item.kind]}
                title={item.title}
                subtitle={t(`links.kinds.${item.kind}`)}
                onPress={() => openLink(item)}
              />
            </ListItemFrame>
          )}
        />
      ) : (
        <ScrollContent>
          {failedQuery ? (
            <QueryError query={{ ...failedQuery, refetch }} />
          ) : (
            <SkeletonList leading="avatar" />
          )}
        </ScrollContent>
      )}
      {selectedLink && <ListedLinkSheet {...sheet.control} link={selectedLink} />}
    </Screen>
  );
}
