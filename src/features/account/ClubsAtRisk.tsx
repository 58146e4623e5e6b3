import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow, Section, Text } from '@/components';

/** The clubs that would be deleted with the account. A row leads to promoting a member. */
export function ClubsAtRisk({ clubs }: { clubs: Schemas['ClubSummary'][] }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  if (clubs.length === 0) {
    return null;
  }
  return (
    <Section title={t('deletion.clubs')}>
      <ListGroup>
        {clubs.map(({ id, name, memberCount }) => (
          <ListRow
            key={id}
            icon={Users}
            tone="warning"
            title={name}
            subtitle={t('deletion.otherMembers', { count: memberCount - 1 })}
            onPress={() => navigation.navigate('Club', { clubId: id, tab: 'members' })}
          />
        ))}
      </ListGroup>
      <Text variant="small" color="textMuted">
        {t('deletion.clubsHint')}
      </Text>
    </Section>
  );
}
