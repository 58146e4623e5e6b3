import type { ReactNode } from 'react';

import { Button } from '@/components';
import type { BookStatus } from '@/domain/records';

import { ImportFrame } from './ImportFrame';

/** The statuses that a preview counts or offers, in display order. */
export const PREVIEW_STATUSES: readonly BookStatus[] = ['want', 'reading', 'finished'];

interface PreviewFrameProps {
  submitLabel: string;
  isEmpty: boolean;
  isUpdating: boolean;
  onSubmit(): unknown;
  children: ReactNode;
}

/** The last step before an import is stored. */
export function PreviewFrame(props: PreviewFrameProps): ReactNode {
  const { submitLabel, isEmpty, isUpdating, onSubmit, children } = props;
  return (
    <ImportFrame
      footer={
        <Button label={submitLabel} disabled={isEmpty} isPending={isUpdating} onPress={onSubmit} />
      }
    >
      {children}
    </ImportFrame>
  );
}
