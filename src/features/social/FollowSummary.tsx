import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, ListGroup, ListRow, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { radii, sizes, spacing } from '@/theme';

import { useFollowSummary } from './queries';

const LISTS = ['followers', 'following'] as const;

/** Leads to the waiting follow requests. Renders nothing when there are none. */
export function FollowRequestsRow(): ReactNode {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const count = useFollowSummary().data?.requests ?? 0;
  return (
    count > 0 && (
      <ListGroup>
        <ListRow
          icon={UserPlus}
          title={t('feed.requests', { count })}
          onPress={() => navigation.navigate('Follows', { list: 'requests' })}
        />
      </ListGroup>
    )
  );
}

/** The counts are left out until the server has answered. */
export function FollowSummary(): ReactNode {
  const { t } = useTranslation('social');
  const format = useFormat();
  const navigation = useNavigation();
  const summary = useFollowSummary().data;
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        {LISTS.map((list) => (
          <Card
            key={list}
            style={styles.tile}
            onPress={() => navigation.navigate('Follows', { list })}
          >
            {summary && <Text variant="heading">{format.formatNumber(summary[list])}</Text>}
            <Text variant="gridLabel" color="textMuted">
              {t(`lists.${list}`)}
            </Text>
          </Card>
        ))}
      </Row>
      <FollowRequestsRow />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
