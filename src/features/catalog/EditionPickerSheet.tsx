import type { ReactNode } from 'react';
import type { SheetControl } from '@/components';
import type { Edition } from '@/domain/records';

export const EditionPickerSheet: (
  props: SheetControl & { onPick(edition: Edition & { catalogBookId: string | null }): void },
) => ReactNode = () => null;
