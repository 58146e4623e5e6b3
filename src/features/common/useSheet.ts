import { useState } from 'react';

import type { SheetControl } from '@/components';

/** The open state of one sheet: `<Sheet {...sheet.control}>`. */
export function useSheet(): { control: SheetControl; open(): void; close(): void } {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return { control: { isOpen, onClose: close }, open: () => setOpen(true), close };
}
