import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, Column, ListGroup, Row, Section, Text } from '@/components';
import { BookCover } from '@/features/common/BookCover';
import { BookRow } from '@/features/common/BookRow';

import type { ClubSummary } from './clubQueries';
import { useClubText } from './useClubText';

/** What the holder of a link sees before joining. */
export function ClubPreview({ club }: { club: ClubSummary }): ReactNode {
  const { t } = useTranslation('clubs');
  const text = useClubText();
  const reads = club.currentReads;
  return (
    <>
      <Row gap="md" justify="center">
        {reads.length === 0 && <Avatar name={club.name} size={96} />}
        {reads.map((read) => (
          <BookCover key={read.id} book={read.book} width={reads.length > 2 ? 84 : 104} />
        ))}
      </Row>
      <Column gap="sm">
        <Text variant="caption" align="center">
          {text.formatCaption(club)}
        </Text>
        <Text variant="display" role="heading" align="center">
          {club.name}
        </Text>
        {club.description ? (
          <Text color="textMuted" align="center">
            {club.description}
          </Text>
        ) : null}
      </Column>
      {reads.length > 0 && (
        <Section title={t('join.readingList')}>
          <ListGroup>
            {reads.map((read) => (
              <BookRow key={read.id} book={read.book} subtitle={text.formatDates(read)} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Banner icon={ShieldCheck} message={t('join.privacy')} />
    </>
  );
}
