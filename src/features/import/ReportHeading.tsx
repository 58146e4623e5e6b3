import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, EmptyState } from '@/components';

import type { SaveOutcome } from './useSaveRecords';

export function ReportHeading(props: {
  outcome: SaveOutcome;
  title: string;
  message?: string;
}): ReactNode {
  const { outcome, title, message } = props;
  const { t } = useTranslation('import');
  const isComplete = outcome === 'complete';
  return (
    <Column>
      <EmptyState
        icon={isComplete ? Check : Pause}
        tone={isComplete ? 'success' : 'warning'}
        title={title}
        message={message}
      />
      {!isComplete && (
        <Banner
          tone={outcome === 'failed' ? 'error' : 'warning'}
          message={t(`report.${outcome}`)}
        />
      )}
    </Column>
  );
}
