import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Card, Row, Text } from '@/components';
import { getReadPhase } from '@/domain/clubs/reads';
import { BookCover } from '@/features/common/BookCover';
import { CoverLayout } from '@/features/common/CoverLayout';
import { useToday } from '@/runtime/hooks';
import { spacing } from '@/theme';

import type { Club } from './clubQueries';
import { useClubText } from './useClubText';

const COVER_WIDTH = 64;

export function ClubCard({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const text = useClubText();
  const today = useToday();
  const read = club.currentReads.find(({ endDate }) => endDate >= today);
  const isUpcoming = read && getReadPhase(read, today) === 'upcoming';
  const cover = read ? (
    <BookCover book={read.book} width={COVER_WIDTH} />
  ) : (
    <Avatar name={club.name} size={COVER_WIDTH} />
  );

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Club', { clubId: club.id })}>
      <CoverLayout cover={cover}>
        <Text variant="caption">{text.formatCaption(club)}</Text>
        <Text variant="title" numberOfLines={2}>
          {club.name}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {read
            ? t(isUpcoming ? 'list.next' : 'list.reading', { title: read.book.title })
            : t('list.noRead')}
        </Text>
        <Row gap="xs" wrap>
          {read && <Badge label={text.formatDates(read)} />}
          {club.role === 'admin' && <Badge tone="accent" label={t('admin')} />}
        </Row>
      </CoverLayout>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
