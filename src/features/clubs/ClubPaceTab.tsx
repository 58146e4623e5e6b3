import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  Row,
  Skeleton,
  SkeletonBlock,
  StatTile,
  Text,
} from '@/components';
import { comparePace, getScheduledFraction } from '@/domain/clubs/reads';
import { QueryView } from '@/features/common/QueryView';
import { useFormat } from '@/i18n/format';
import { useApi, useToday } from '@/runtime/hooks';
import { radii } from '@/theme';

import { type Club, type ClubRead, CLUBS_KEY, useClubReads } from './clubQueries';
import { PaceChart, type PaceFigures } from './PaceChart';
import { RefreshableContent } from './RefreshableContent';

interface ReadPaceProps {
  clubId: string;
  read: ClubRead;
}

function PaceSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={72} radius={radii.tile} />
      <SkeletonBlock height={320} radius={radii.card} />
    </Skeleton>
  );
}

function PaceReport({
  clubId,
  read,
  figures,
}: ReadPaceProps & { figures: PaceFigures }): ReactNode {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const format = useFormat();
  const scheduledFraction = getScheduledFraction(read, useToday());
  const scheduled = Math.round(scheduledFraction * 100);
  const { median, lowerQuartile: lower, upperQuartile: upper } = figures;
  const comparison = comparePace(median, scheduled);

  return (
    <>
      <Row gap="sm" align="stretch">
        <StatTile value={format.formatNumber(figures.readerCount)} label={t('pace.readers')} />
        <StatTile value={format.formatAmount(median, 'percent')} label={t('pace.median')} />
        <StatTile value={format.formatAmount(scheduled, 'percent')} label={t('pace.schedule')} />
      </Row>
      <Card>
        <Text variant="heading" role="heading">
          {t(`pace.${comparison}`)}
        </Text>
        <PaceChart read={read} figures={figures} scheduledFraction={scheduledFraction} />
        <Text variant="small" color="textMuted">
          {t('pace.summary', { scheduled, median, lower, upper })}
        </Text>
        {comparison === 'behind' && (
          <Button
            isCompact
            variant="tonal"
            label={t('pace.moveDate')}
            onPress={() => navigation.navigate('ClubReadEditor', { clubId, readId: read.id })}
          />
        )}
      </Card>
      <Text variant="small" color="textMuted" align="center">
        {t('pace.privacy')}
      </Text>
    </>
  );
}

function ReadPace({ clubId, read }: ReadPaceProps): ReactNode {
  const { t } = useTranslation('clubs');
  const api = useApi();
  const path = { clubId, readId: read.id };
  const query = useQuery({
    queryKey: [CLUBS_KEY, clubId, 'pace', read.id],
    queryFn: () => api.get('/api/v1/clubs/{clubId}/reads/{readId}/pace', { path }),
    refetchOnMount: 'always',
  });
  return (
    <QueryView query={query} skeleton={<PaceSkeleton />}>
      {({ figures }) =>
        figures ? (
          <PaceReport clubId={clubId} read={read} figures={figures} />
        ) : (
          <EmptyState
            icon={EyeOff}
            tone="info"
            title={t('pace.hiddenTitle')}
            message={t('pace.hiddenMessage')}
          />
        )
      }
    </QueryView>
  );
}

function PaceByRead({ clubId, reads }: { clubId: string; reads: ClubRead[] }): ReactNode {
  const { t } = useTranslation('clubs');
  const today = useToday();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const orderedReads = [
    ...reads.filter(({ endDate }) => endDate >= today),
    ...reads.filter(({ endDate }) => endDate < today).reverse(),
  ];
  const read = orderedReads.find(({ id }) => id === selectedId) ?? orderedReads[0];

  if (!read) {
    return (
      <EmptyState icon={ChartLine} title={t('pace.emptyTitle')} message={t('pace.emptyMessage')} />
    );
  }
  return (
    <>
      <ChipRow>
        {orderedReads.map(({ id, book }) => (
          <Chip
            key={id}
            label={book.title}
            isSelected={id === read.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ChipRow>
      <ReadPace clubId={clubId} read={read} />
    </>
  );
}

export function ClubPaceTab({ club }: { club: Club }): ReactNode {
  return (
    <RefreshableContent>
      <QueryView query={useClubReads(club.id)} skeleton={<PaceSkeleton />}>
        {(reads) => <PaceByRead clubId={club.id} reads={reads} />}
      </QueryView>
    </RefreshableContent>
  );
}
