/** Runs the library's own headless task and tree builder, and inspects what reaches native code. */
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { getLocalInstant } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import type { WidgetSnapshot } from '@/domain/widgets/snapshot';
import { buildSnapshot } from '@/features/widgets/buildSnapshot';
import { getRuntime } from '@/runtime/getRuntime';
import { colorsByScheme } from '@/theme';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildDailyPlan, TOMORROW } from '../../support/alerts';
import {
  buildAnnotation,
  buildBook,
  buildLibraryData,
  indexById,
  TODAY,
  USER_ID,
} from '../../support/records';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

interface Tree {
  props: Record<string, unknown>;
  children?: Tree[];
}

const native = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
// The library picks its native module when it loads.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = native;
const { createWidgets, registerWidgetTask } = jest.requireActual('@/platform/native/widgets');
const { renderAndroidWidget } = jest.requireActual('@/widgets/renderAndroidWidget');

const services = createFakeServices();
const runtime = getRuntime(services);
const render = (info: unknown, stored: unknown) => renderAndroidWidget(info, stored, runtime);
registerWidgetTask(render);
const runTask = registerHeadlessTask.mock.calls[0]![1]();

const book = buildBook({ status: 'reading' });
const quotes = ['First', 'Second'].map((text) => buildAnnotation(book, { text }));
const NOW = getLocalInstant(TODAY, '09:00');
const snapshot = buildSnapshot(
  buildLibraryData({
    profile: { ...createProfile(USER_ID), widgetRotationMinutes: 15 },
    books: indexById([book]),
    plans: indexById([buildDailyPlan(book)]),
    annotations: indexById(quotes),
  }),
  NOW,
  runtime,
);

async function drawWidget(
  widgetName: string,
  stored: WidgetSnapshot | null,
  { now = NOW, width = 330 } = {},
) {
  native.getWidgetInfo.mockResolvedValue([]);
  await createWidgets(render).publish(stored);
  services.clock.setNow(now);
  await runTask({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, width, height: 150 });
  return native.drawWidgetById.mock.lastCall[0] as { light: Tree; dark: Tree };
}

function listTexts({ props, children = [] }: Tree): unknown[] {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

async function drawTexts(...parameters: Parameters<typeof drawWidget>) {
  return listTexts((await drawWidget(...parameters)).light);
}

test('the upcoming widget shows the next dates and the books in progress', async () => {
  expect(await drawTexts('UpcomingWidget', snapshot)).toEqual([
    ...['TODAY', 'Middlemarch', 'Read to page 30'],
    ...['TOMORROW', 'Middlemarch', 'Read to page 60'],
    ...['Middlemarch', '0%'],
  ]);
});

test('the upcoming widget is correct after midnight without a new snapshot', async () => {
  const texts = await drawTexts('UpcomingWidget', snapshot, {
    now: getLocalInstant(TOMORROW, '00:05'),
  });
  expect(texts.slice(0, 3)).toEqual(['TODAY', 'Middlemarch', 'Read to page 60']);
});

test('a narrow upcoming widget leaves the books out', async () => {
  expect(await drawTexts('UpcomingWidget', snapshot, { width: 150 })).not.toContain('0%');
});

test('a tap on the upcoming widget opens the app', async () => {
  expect((await drawWidget('UpcomingWidget', snapshot)).light.props.clickAction).toBe('OPEN_APP');
});

test('a tap on the quote widget opens its quote', async () => {
  const { light } = await drawWidget('QuoteWidget', snapshot);
  const quote = quotes.find(({ text }) => text === listTexts(light)[0]);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: expect.stringMatching(`^pacemark://.*${quote!.id}`) },
  });
});

test('the quote changes with each period and not within one', async () => {
  const drawAt = (time: string) =>
    drawTexts('QuoteWidget', snapshot, { now: getLocalInstant(TODAY, time) });
  const first = await drawAt('09:00');
  expect(await drawAt('09:14')).toEqual(first);
  expect(await drawAt('09:15')).not.toEqual(first);
});

test.each([
  ['UpcomingWidget', 'Nothing coming up'],
  ['QuoteWidget', 'No quotes yet'],
])('%s has an empty state', async (widgetName, title) => {
  expect(await drawTexts(widgetName, buildSnapshot(buildLibraryData(), NOW, runtime))).toContain(
    title,
  );
});

describe.each(['UpcomingWidget', 'QuoteWidget'])('%s', (widgetName) => {
  test('has a signed-out state', async () => {
    expect(await drawTexts(widgetName, null)).toContain('You’re signed out');
  });

  test('ignores a snapshot of another version', async () => {
    expect(await drawTexts(widgetName, { ...snapshot, version: 99 })).toContain(
      'Open Pacemark to sign in.',
    );
  });

  test('has the same content in light and dark', async () => {
    const { light, dark } = await drawWidget(widgetName, snapshot);
    expect(listTexts(dark)).toEqual(listTexts(light));
    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
      colorsByScheme.light.surface,
      colorsByScheme.dark.surface,
    ]);
  });
});

test('publishing redraws the widgets on the home screen', async () => {
  native.drawWidgetById.mockClear();
  native.getWidgetInfo.mockImplementation(async (widgetName) => [
    { widgetName, widgetId: 7, width: 330, height: 150 },
  ]);
  await createWidgets(render).publish(snapshot);
  expect(native.drawWidgetById.mock.calls.map(([, name]) => name)).toEqual([
    'UpcomingWidget',
    'QuoteWidget',
  ]);
});
