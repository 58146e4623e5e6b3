import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, ScrollContent, Text, useToast } from '@/components';
import { serializeBackup } from '@/domain/export/backup';
import { exportCsv } from '@/domain/export/exportCsv';
import { ImportFrame } from '@/features/import/ImportFrame';
import { StepHeading } from '@/features/import/StepHeading';
import { type JobControl, useJob } from '@/features/import/useJob';
import { useAccount, useLibrary, useServices, useToday } from '@/runtime/hooks';

type ExportKind = 'csv' | 'backup';

function ExportCard(props: {
  icon: LucideIcon;
  title: string;
  description: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={props.icon} />
        <Column fill>
          <Text variant="heading" role="heading">
            {props.title}
          </Text>
        </Column>
      </Row>
      <Text color="textMuted">{props.description}</Text>
      <Column gap="sm">{props.children}</Column>
    </Card>
  );
}

export function ExportOptions({ onRestore }: { onRestore(): unknown }): ReactNode {
  const { t } = useTranslation('export');
  const { library } = useAccount();
  const { clock, shareSheet } = useServices();
  const today = useToday();
  const showToast = useToast();
  const job = useJob();
  const hasBooks = useLibrary((data) => data.books.size > 0);
  const [lastKind, setLastKind] = useState<ExportKind>('csv');
  const pendingKind = job.progress && lastKind;

  async function createFile(kind: ExportKind, control: JobControl) {
    const data = library.store.getState();
    if (kind === 'csv') {
      const text = await control.runTask(exportCsv([...data.books.values()]));
      return { name: `pacemark-library-${today}.csv`, mimeType: 'text/csv', text };
    }
    await control.reportProgress(0);
    const text = serializeBackup(data, clock.getNow().toISOString());
    return { name: `pacemark-backup-${today}.json`, mimeType: 'application/json', text };
  }

  function shareFile(kind: ExportKind): Promise<void> {
    setLastKind(kind);
    return job.start('updating', async (control) => {
      const file = await createFile(kind, control);
      await shareSheet
        .shareTextFile(file)
        .catch(() => showToast({ message: t('failed'), isError: true }));
    });
  }

  return (
    <ImportFrame>
      <ScrollContent>
        <StepHeading title={t('heading')} message={t('message')} />
        <ExportCard
          icon={FileSpreadsheet}
          title={t('csv.title')}
          description={hasBooks ? t('csv.description') : t('csv.empty')}
        >
          <Button
            variant="tonal"
            label={t('csv.action')}
            disabled={!hasBooks}
            isPending={pendingKind === 'csv'}
            onPress={() => shareFile('csv')}
          />
        </ExportCard>
        <ExportCard icon={Archive} title={t('backup.title')} description={t('backup.description')}>
          <Button
            variant="tonal"
            label={t('backup.action')}
            isPending={pendingKind === 'backup'}
            onPress={() => shareFile('backup')}
          />
          <Button variant="secondary" label={t('backup.restore')} onPress={onRestore} />
        </ExportCard>
      </ScrollContent>
    </ImportFrame>
  );
}
