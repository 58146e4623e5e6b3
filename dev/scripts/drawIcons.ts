/** Writes the icons, splash logos and iOS colours. Run it after changing the logo or the theme. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { type ColorName, colorsByScheme } from '@/theme/colors';

/** A bookmark with three rising bars cut out, centred in Android's 108-unit icon grid. */
const LOGO_PATH = [
  'M42,30 h24 a5,5 0 0 1 5,5 v41.2 a1.6,1.6 0 0 1 -2.5,1.3 L54,68 l-14.5,9.5',
  'a1.6,1.6 0 0 1 -2.5,-1.3 V35 a5,5 0 0 1 5,-5 z',
  'M43.5,53 a2.5,2.5 0 0 1 5,0 v4 a2.5,2.5 0 0 1 -5,0 z',
  'M51.5,47 a2.5,2.5 0 0 1 5,0 v10 a2.5,2.5 0 0 1 -5,0 z',
  'M59.5,40.5 a2.5,2.5 0 0 1 5,0 v16.5 a2.5,2.5 0 0 1 -5,0 z',
].join(' ');
const GRID_CENTER = 54;
const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable';
const IOS_IMAGES = 'ios/Pacemark/Images.xcassets';
const IOS_COLOR_NAMES: ColorName[] = ['accent', 'background', 'surface', 'text', 'textMuted'];
const DARK_APPEARANCE = { appearances: [{ appearance: 'luminosity', value: 'dark' }] };

const { light, dark } = colorsByScheme;

async function write(file: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
}

function writeContents(directory: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return write(`${directory}/Contents.json`, `${json}\n`);
}

/** `viewport` is the side of the square of the grid that the image shows. */
function drawVector(sizeDp: number, viewport: number, color: string): string {
  const offset = viewport / 2 - GRID_CENTER;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${LOGO_PATH}" />
    </group>
</vector>
`;
}

function drawSvg(size: number, viewport: number, color: string, backdrop = ''): string {
  const start = GRID_CENTER - viewport / 2;
  const frame = `width="${size}" height="${size}" viewBox="${start} ${start} ${viewport} ${viewport}"`;
  const logo = `<path fill="${color}" fill-rule="evenodd" d="${LOGO_PATH}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${backdrop}${logo}</svg>\n`;
}

/** The App Store rejects an icon with an alpha channel. */
function drawAppIcon(color: string, background: string): Promise<Buffer> {
  return sharp(Buffer.from(drawSvg(1024, 76, color)))
    .flatten({ background })
    .png()
    .toBuffer();
}

function createIosColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hex.slice(index, index + 2)}`);
  const components = { alpha: '1.000', red, green, blue };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function writeAndroidAssets(): Promise<void> {
  await write(
    `${ANDROID_DRAWABLES}/ic_launcher_foreground.xml`,
    drawVector(108, 108, dark.onAccent),
  );
  await write(`${ANDROID_DRAWABLES}/ic_notification.xml`, drawVector(24, 56, '#FFFFFF'));
  await write(`${ANDROID_DRAWABLES}/bootsplash_logo.xml`, drawVector(288, 144, '@color/accent'));
}

async function writeIosAssets(): Promise<void> {
  const iconSet = `${IOS_IMAGES}/AppIcon.appiconset`;
  const icon = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  await write(`${iconSet}/light.png`, await drawAppIcon(dark.onAccent, dark.accent));
  await write(`${iconSet}/dark.png`, await drawAppIcon(dark.accent, dark.surface));
  await writeContents(iconSet, {
    images: [
      { ...icon, filename: 'light.png' },
      { ...icon, ...DARK_APPEARANCE, filename: 'dark.png' },
    ],
  });

  const logoSet = `${IOS_IMAGES}/BootSplashLogo.imageset`;
  await write(`${logoSet}/light.svg`, drawSvg(96, 48, light.accent));
  await write(`${logoSet}/dark.svg`, drawSvg(96, 48, dark.accent));
  await writeContents(logoSet, {
    images: [
      { idiom: 'universal', filename: 'light.svg' },
      { idiom: 'universal', ...DARK_APPEARANCE, filename: 'dark.svg' },
    ],
  });

  const colorCatalog = 'ios/Shared/Colors.xcassets';
  await writeContents(colorCatalog, {});
  for (const name of IOS_COLOR_NAMES) {
    await writeContents(`${colorCatalog}/${name}.colorset`, {
      colors: [createIosColor(light[name]), { ...DARK_APPEARANCE, ...createIosColor(dark[name]) }],
    });
  }
}

function writePageIcon(): Promise<void> {
  const tile = `<rect x="16" y="16" width="76" height="76" rx="18" fill="${dark.accent}"/>`;
  return write('server/pages/static/pages/icon.svg', drawSvg(76, 76, dark.onAccent, tile));
}

void Promise.all([writeAndroidAssets(), writeIosAssets(), writePageIcon()]);
