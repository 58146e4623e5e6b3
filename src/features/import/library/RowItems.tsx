import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components';
import type { Candidate, Duplicate } from '@/domain/import/buildPreview';
import { getStatusFields } from '@/domain/import/createImportedBook';
import type { SkippedRow, Warning } from '@/domain/import/rows';
import { BookRow, StatusBadge } from '@/features/common/BookRow';
import { useFormat } from '@/i18n/format';

export function CandidateItem({ candidate: { row, status } }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation(['import', 'common']);
  const format = useFormat();
  const length = row.pageCount
    ? format.formatAmount(row.pageCount, 'pages')
    : t('preview.noPageCount');
  return (
    <BookRow
      book={row}
      subtitle={`${row.authors[0] ?? t('common:unknownAuthor')} · ${length}`}
      badge={<StatusBadge book={getStatusFields(status)} />}
    />
  );
}

interface DuplicateItemProps {
  duplicate: Duplicate;
  /** The "import anyway" switch, which the report does not show. */
  toggle?: { isOn: boolean; onChange(isOn: boolean): void };
}

export function DuplicateItem({
  duplicate: { row, keptRowNumber },
  toggle,
}: DuplicateItemProps): ReactNode {
  const { t } = useTranslation('import');
  const reason =
    keptRowNumber === null
      ? t('reasons.inLibrary')
      : t('reasons.sameAsRow', { rowNumber: keptRowNumber });
  const subtitle = `${t('row', { rowNumber: row.rowNumber })} · ${toggle?.isOn ? t('preview.importAnyway') : reason}`;
  return toggle ? (
    <SwitchRow title={row.title} subtitle={subtitle} {...toggle} />
  ) : (
    <BookRow book={row} subtitle={subtitle} />
  );
}

export function SkippedItem({ skipped }: { skipped: SkippedRow }): ReactNode {
  const { t } = useTranslation('import');
  return (
    <ListRow
      icon={CircleSlash}
      tone="neutral"
      title={`${t('row', { rowNumber: skipped.rowNumber })} · ${t(`reasons.${skipped.reason}`)}`}
      subtitle={skipped.excerpt}
    />
  );
}

export function WarningItem({ warning }: { warning: Warning }): ReactNode {
  const { t } = useTranslation('import');
  const { rowNumber, title, code, excerpt } = warning;
  return (
    <ListRow
      icon={TriangleAlert}
      tone="warning"
      title={title}
      subtitle={`${t('row', { rowNumber })} · ${t(`warnings.${code}`, { excerpt })}`}
    />
  );
}
