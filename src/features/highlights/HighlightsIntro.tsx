import FileUp from 'lucide-react-native/icons/file-up';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, ScrollContent } from '@/components';
import { ImportFrame } from '@/features/import/ImportFrame';
import { Instructions } from '@/features/import/Instructions';

export function HighlightsIntro({ onChooseFile }: { onChooseFile(): unknown }): ReactNode {
  const { t } = useTranslation(['highlights', 'import']);
  return (
    <ImportFrame
      footer={<Button icon={FileUp} label={t('import:chooseFile')} onPress={onChooseFile} />}
    >
      <ScrollContent>
        <EmptyState icon={Highlighter} title={t('intro.heading')} message={t('intro.message')} />
        <Instructions steps={t('intro.steps', { returnObjects: true })} />
        <Banner message={t('intro.repeatHint')} />
      </ScrollContent>
    </ImportFrame>
  );
}
