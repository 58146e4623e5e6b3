import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components';
import type { Count } from '@/features/common/CountTiles';

import { CountList } from './CountList';

export function SkipReasons({ counts }: { counts: readonly Count[] }): ReactNode {
  const { t } = useTranslation('import');
  return (
    counts.length > 0 && (
      <Section title={t('report.reasons')}>
        <CountList counts={counts} />
      </Section>
    )
  );
}
