import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Text } from '@/components';
import type { Progress } from '@/domain/records';
import { useFormat } from '@/i18n/format';

/** A bar with its percentage. Renders nothing while the length of the book is unknown. */
export function ProgressLine({ progress: { current, total } }: { progress: Progress }): ReactNode {
  const { t } = useTranslation('sharing');
  const format = useFormat();
  if (!total) {
    return null;
  }
  return (
    <Row gap="sm">
      <Column fill>
        <ProgressBar fraction={current / total} label={t('progressLabel')} />
      </Column>
      <Text variant="gridLabel" color="textMuted">
        {format.formatAmount(Math.floor((current * 100) / total), 'percent')}
      </Text>
    </Row>
  );
}
