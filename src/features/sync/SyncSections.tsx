/** The sections of the sync screen. Each is absent while it has nothing to report. */
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import ImageOff from 'lucide-react-native/icons/image-off';
import Quote from 'lucide-react-native/icons/quote';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, Button, ListGroup, ListRow, Section, Text, useToast } from '@/components';
import { useFormat } from '@/i18n/format';
import { useAccount, useLibrary } from '@/runtime/hooks';
import type { StoredRecord } from '@/state/library/storedRecord';
import { isRejected } from '@/sync/pendingRecords';

import { describeRecords, describeRejection } from './describeRecords';
import { RecordGroupList } from './RecordGroupList';
import { useSyncAction } from './useSyncAction';

function usePendingRecords(select: (stored: StoredRecord) => boolean): StoredRecord[] {
  const records = useStore(useAccount().sync.status, (status) => status.pendingRecords);
  return useMemo(() => records.filter(select), [records, select]);
}

function isWaiting(stored: StoredRecord): boolean {
  return !isRejected(stored);
}

export function PendingSection(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormat();
  const records = usePendingRecords(isWaiting);
  const count = records.length;
  return (
    count > 0 && (
      <Section
        title={t('pending.title')}
        action={{ label: t('pending.count', { count, value: formatNumber(count) }) }}
      >
        <RecordGroupList
          records={records}
          describeGroup={(group) =>
            group.isBookRemoved ? t('pending.removed') : describeRecords(t, group.records)
          }
        />
      </Section>
    )
  );
}

export function RejectedSection(): ReactNode {
  const { t } = useTranslation('sync');
  const { t: translateCommon } = useTranslation();
  const records = usePendingRecords(isRejected);
  const retryAction = useSyncAction(useAccount().sync.retryRejected);
  return (
    records.length > 0 && (
      <Section title={t('rejected.title')}>
        <RecordGroupList
          records={records}
          describeGroup={(group) => describeRejection(t, group.records)}
        />
        <Text variant="small" color="textMuted">
          {t('rejected.hint')}
        </Text>
        <Button variant="tonal" label={translateCommon('actions.retry')} {...retryAction} />
      </Section>
    )
  );
}

export function RecoveredSection(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const showToast = useToast();
  const { sync } = useAccount();
  const records = useStore(sync.status, (status) => status.recoveredRecords);
  const dismissNotice = () =>
    sync
      .dismissRecovered()
      .catch(() => showToast({ message: t('common:errors.saveFailed'), isError: true }));
  return (
    records.length > 0 && (
      <Section
        title={t('recovered.title')}
        action={{ label: t('recovered.dismiss'), onPress: dismissNotice }}
      >
        <RecordGroupList
          records={records}
          describeGroup={(group) =>
            t(group.records[0]?.type === 'book' ? 'recovered.book' : 'recovered.annotation')
          }
        />
        <Text variant="small" color="textMuted">
          {t('recovered.hint')}
        </Text>
      </Section>
    )
  );
}

export function UnreadableNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const { sync } = useAccount();
  const count = useStore(sync.status, (status) => status.unreadableCount);
  const { onPress } = useSyncAction(sync.downloadAgain);
  return (
    count > 0 && (
      <Banner
        tone="warning"
        icon={FileWarning}
        title={t('unreadable.title', { count })}
        message={t('unreadable.message')}
        action={{ label: t('unreadable.action'), onPress }}
      />
    )
  );
}

export function RejectedFilesNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const count = useStore(useAccount().media.rejectedIds, (ids) => ids.length);
  return (
    count > 0 && (
      <Banner
        tone="warning"
        icon={ImageOff}
        title={t('files.title', { count })}
        message={t('files.message')}
      />
    )
  );
}

export function LibraryCountsSection(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormat();
  const bookCount = useLibrary((data) => data.books.size);
  const planCount = useLibrary(
    (data) => [...data.plans.values()].filter((plan) => plan.schedule).length,
  );
  const annotationCount = useLibrary((data) => data.annotations.size);
  return (
    bookCount > 0 && (
      <Section title={t('library.title')}>
        <ListGroup>
          <ListRow icon={BookOpen} title={t('library.books')} value={formatNumber(bookCount)} />
          <ListRow
            icon={CalendarDays}
            tone="success"
            title={t('library.plans')}
            value={formatNumber(planCount)}
          />
          <ListRow
            icon={Quote}
            tone="info"
            title={t('library.annotations')}
            value={formatNumber(annotationCount)}
          />
        </ListGroup>
      </Section>
    )
  );
}
