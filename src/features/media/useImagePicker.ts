import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@/domain/limits';
import { useAccount, useServices } from '@/runtime/hooks';
import type { MediaPurpose } from '@/sync/media/mediaFiles';

type ImageSource = 'camera' | 'gallery';

interface ImagePickerOptions {
  purpose: MediaPurpose;
  onPick(mediaId: string): unknown;
  onCameraDenied(): void;
}

/** Returns a function that picks an image, checks the limits and stores it. */
export function useImagePicker(
  options: ImagePickerOptions,
): (source: ImageSource) => Promise<void> {
  const { purpose, onPick, onCameraDenied } = options;
  const { t } = useTranslation('media');
  const { imagePicker, permissions } = useServices();
  const { media } = useAccount();
  const showToast = useToast();

  async function pickImage(source: ImageSource): Promise<void> {
    if (source === 'camera' && (await permissions.request('camera')) !== 'granted') {
      onCameraDenied();
      return;
    }
    const image = await (source === 'camera'
      ? imagePicker.takePhoto()
      : imagePicker.pickFromGallery());
    if (!image) {
      return;
    }
    if (image.byteCount > MAX_IMAGE_BYTES || image.pixelCount > MAX_IMAGE_PIXELS) {
      const limits = { megabytes: MAX_IMAGE_BYTES / 2 ** 20, megapixels: MAX_IMAGE_PIXELS / 1e6 };
      showToast({ message: t('image.tooLarge', limits), isError: true });
      return;
    }
    onPick(await media.saveFile(image.uri, purpose));
  }

  return (source) =>
    pickImage(source).catch(() => showToast({ message: t('image.failed'), isError: true }));
}
