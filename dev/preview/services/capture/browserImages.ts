import type { ImagePicker, PickedImage } from '@/platform/capture';

import { pickBrowserFile } from '../pickBrowserFile';

/** From Middlemarch, which is in the public domain. */
const PAGE_LINES = [
  'But the effect of her being on those',
  'around her was incalculably diffusive:',
  'for the growing good of the world is',
  'partly dependent on unhistoric acts;',
  'and that things are not so ill with you',
  'and me as they might have been, is half',
  'owing to the number who lived faithfully',
  'a hidden life, and rest in unvisited tombs.',
];

async function describeImage(file: Blob): Promise<PickedImage> {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), byteCount: file.size, pixelCount: width * height };
}

/** Draws the page of a book, in place of a camera. */
async function drawBookPage(): Promise<Blob> {
  const font = '58px Newsreader-Regular';
  await document.fonts.load(font);
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 900 });
  const context = canvas.getContext('2d')!;
  const paper = context.createLinearGradient(0, 0, 260, 0);
  paper.addColorStop(0, '#BDB29B');
  paper.addColorStop(1, '#F1E9D6');
  context.fillStyle = paper;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.rotate(-0.012);
  context.font = font;
  context.fillStyle = '#2A2118';
  PAGE_LINES.forEach((line, index) => context.fillText(line, 120, 170 + index * 86));
  return (await fetch(canvas.toDataURL('image/jpeg'))).blob();
}

export const browserImagePicker: ImagePicker = {
  takePhoto: async () => describeImage(await drawBookPage()),
  async pickFromGallery() {
    const file = await pickBrowserFile('image/*');
    return file && describeImage(file);
  },
};
