import type { ReactNode } from 'react';
import type { SheetControl } from '@/components';

export const ShareCardSheet: (
  props: SheetControl & { annotationId: string; saveCardImage(): Promise<string> },
) => ReactNode = () => null;
