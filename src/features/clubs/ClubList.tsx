import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Row } from '@/components';
import { PagedList } from '@/features/common/PagedList';
import { useSheet } from '@/features/common/useSheet';

import { ClubCard } from './ClubCard';
import { useClubs } from './clubQueries';
import { ClubSkeleton } from './ClubSkeleton';
import { JoinByLinkSheet } from './JoinByLinkSheet';

export function ClubList(): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const query = useClubs();
  const joinSheet = useSheet();
  const create = {
    icon: Plus,
    label: t('list.create'),
    onPress: () => navigation.navigate('ClubEditor'),
  };
  const join = { icon: Link, label: t('list.join'), onPress: joinSheet.open };

  const actions = (
    <Row gap="sm" wrap>
      <Button {...create} isCompact variant="tonal" style={styles.action} />
      <Button {...join} isCompact variant="secondary" style={styles.action} />
    </Row>
  );
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={(club) => club.id}
        renderItem={({ item }) => <ClubCard club={item} />}
        ListHeaderComponent={query.isSuccess && query.data.length > 0 ? actions : null}
        skeleton={<ClubSkeleton />}
        empty={
          <EmptyState icon={Users} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
            <Button {...create} />
            <Button {...join} variant="secondary" />
          </EmptyState>
        }
      />
      <JoinByLinkSheet {...joinSheet.control} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
