import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type MenuItem, MenuSheet, Sheet, type SheetControl } from '@/components';
import { PermissionNotice } from '@/features/common/PermissionNotice';
import { useSheet } from '@/features/common/useSheet';

import { useImagePicker } from './useImagePicker';

interface ImageSourceSheetProps extends SheetControl {
  purpose: 'cover' | 'avatar' | 'annotation' | 'poll';
  /** Receives the id of the image once it is on the device and queued for upload. */
  onPick(mediaId: string): unknown;
  /** Adds a Remove item. */
  onRemove?(): unknown;
}

/** Offers the camera and the gallery, and explains a denied camera permission. */
export function ImageSourceSheet(props: ImageSourceSheetProps): ReactNode {
  const { purpose, onPick, onRemove, ...sheet } = props;
  const { t } = useTranslation(['media', 'common']);
  const deniedSheet = useSheet();
  const pickImage = useImagePicker({ purpose, onPick, onCameraDenied: deniedSheet.open });

  const items: MenuItem[] = [
    { label: t('image.takePhoto'), icon: Camera, onPress: () => pickImage('camera') },
    { label: t('image.chooseFromGallery'), icon: Images, onPress: () => pickImage('gallery') },
  ];
  if (onRemove) {
    const label = t('common:actions.remove');
    items.push({ label, icon: Trash, tone: 'error', onPress: onRemove });
  }

  return (
    <>
      <MenuSheet {...sheet} title={t(`image.titles.${purpose}`)} items={items} />
      <Sheet {...deniedSheet.control}>
        <PermissionNotice permission="camera" />
        <Button variant="secondary" label={t('image.notNow')} onPress={deniedSheet.close} />
      </Sheet>
    </>
  );
}
