import type { LucideIcon } from 'lucide-react-native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Table from 'lucide-react-native/icons/table';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, OptionCard, ScrollContent, Text } from '@/components';
import { SOURCE_IDS, type SourceId } from '@/domain/import/sources';

import { ImportFrame } from '../ImportFrame';
import { Instructions } from '../Instructions';
import { StepHeading } from '../StepHeading';

const ICONS: Record<SourceId, LucideIcon> = {
  goodreads: BookOpen,
  storygraph: ChartColumn,
  librarything: LibraryBig,
  bookwyrm: Globe,
  hardcover: BookMarked,
  other: Table,
};

interface SourceStepProps {
  sourceId: SourceId | null;
  onSelect(sourceId: SourceId | null): void;
  onChooseFile(): unknown;
}

export function SourceStep({ sourceId, onSelect, onChooseFile }: SourceStepProps): ReactNode {
  const { t } = useTranslation('import');
  return (
    <ImportFrame footer={<Button icon={FileUp} label={t('chooseFile')} onPress={onChooseFile} />}>
      <ScrollContent>
        <StepHeading title={t('source.heading')} message={t('source.message')} />
        <Column gap="sm" role="radiogroup">
          {SOURCE_IDS.map((id) => (
            <Fragment key={id}>
              <OptionCard
                icon={ICONS[id]}
                label={t(`sources.${id}.name`)}
                isSelected={id === sourceId}
                onPress={() => onSelect(id === sourceId ? null : id)}
              />
              {id === sourceId && (
                <Instructions steps={t(`sources.${id}.steps`, { returnObjects: true })} />
              )}
            </Fragment>
          ))}
        </Column>
        {sourceId === null && (
          <Text variant="small" color="textMuted" align="center">
            {t('source.detectHint')}
          </Text>
        )}
      </ScrollContent>
    </ImportFrame>
  );
}
