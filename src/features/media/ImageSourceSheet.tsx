import type { ReactNode } from 'react';

import type { SheetControl } from '@/components';

interface ImageSourceSheetProps extends SheetControl {
  purpose: 'cover' | 'avatar' | 'annotation' | 'poll';
  /** Receives the id of the image once it is on the device and queued for upload. */
  onPick(mediaId: string): unknown;
  /** Adds a Remove item. */
  onRemove?(): unknown;
}

/** Offers the camera and the gallery, and explains a denied camera permission. */
export const ImageSourceSheet: (props: ImageSourceSheetProps) => ReactNode = () => null;
