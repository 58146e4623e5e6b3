import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@/components';
import type { Club } from '@/features/clubs/clubQueries';
import { PagedList } from '@/features/common/PagedList';
import { spacing } from '@/theme';

import { PollListCard } from './PollCard';
import { usePolls } from './pollQueries';
import { PollSkeleton } from './PollSkeleton';

/** The polls of `club`, or without one every poll that the user can see. */
export function PollList({ club }: { club?: Club }): ReactNode {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  const query = usePolls(club?.id);
  const canCreate = club?.role !== 'member';
  const clubMessage = t(canCreate ? 'emptyAdmin' : 'emptyMember');
  const create = {
    icon: Plus,
    label: t('create'),
    onPress: () => navigation.navigate('PollEditor', { clubId: club?.id }),
  };
  // A club's screen has the button in its header.
  const hasHeader = !club && query.isSuccess && query.data.length > 0;

  return (
    <PagedList
      query={query}
      keyExtractor={(poll) => poll.id}
      getItemType={(poll) => (poll.isClosed ? 'closed' : 'open')}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PollListCard poll={item} showsAudience={!club} />
        </View>
      )}
      ListHeaderComponent={hasHeader ? <Button {...create} isCompact variant="tonal" /> : null}
      skeleton={<PollSkeleton />}
      empty={
        <EmptyState
          icon={Vote}
          title={t('emptyTitle')}
          message={club ? clubMessage : t('emptyMessage')}
        >
          {canCreate && <Button {...create} />}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ item: { marginBottom: spacing.md } });
