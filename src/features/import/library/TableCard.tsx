import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '../FileCard';
import type { MappedTable } from './useLibraryImport';

export function TableCard({
  mapped,
  onChange,
}: {
  mapped: MappedTable;
  onChange(): unknown;
}): ReactNode {
  const { t } = useTranslation('import');
  const { sourceId, rows } = mapped.table;
  return (
    <FileCard
      title={
        sourceId === 'other'
          ? t('file.other')
          : t('file.export', { source: t(`sources.${sourceId}.name`) })
      }
      subtitle={t('file.rows', { name: mapped.fileName, count: rows.length })}
      onChange={onChange}
    />
  );
}
