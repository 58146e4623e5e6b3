import { readFileSync } from 'node:fs';

import ts from 'typescript';

import { addDays, getLocalInstant } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import { getPeriodIndex } from '@/domain/widgets/content';
import {
  selectWidgetBooks,
  selectWidgetDates,
  selectWidgetQuotes,
} from '@/domain/widgets/selection';
import { SNAPSHOT_VERSION } from '@/domain/widgets/snapshot';
import widgetStrings from '@/i18n/en/widgets';

import { buildDailyPlan, TOMORROW } from '../../support/alerts';
import {
  buildAnnotation,
  buildBook,
  buildLibraryData,
  buildLog,
  indexById,
  TODAY,
  USER_ID,
} from '../../support/records';

const NOW = getLocalInstant(TODAY, '09:00');
const book = buildBook({ status: 'reading' });

function readSwift(name: string) {
  return readFileSync(`ios/PacemarkWidgets/${name}.swift`, 'utf8');
}

function convertToSwiftType(type: string) {
  const scalars: Record<string, string> = {
    string: 'String',
    CalendarDate: 'String',
    number: 'Double',
  };
  return scalars[type] ?? type.replace(/(\w+)\[\]/, '[$1]');
}

test('the Swift snapshot has the fields of the TypeScript one', () => {
  const text = readFileSync('src/domain/widgets/snapshot.ts', 'utf8');
  const source = ts.createSourceFile('snapshot.ts', text, ts.ScriptTarget.Latest, true);
  const expected = source.statements
    .filter(ts.isInterfaceDeclaration)
    .map(({ name, members }) => [
      name.text,
      members
        .filter(ts.isPropertySignature)
        .map(
          (field) => `let ${field.name.getText()}: ${convertToSwiftType(field.type!.getText())}`,
        ),
    ]);
  const structs = [...readSwift('WidgetSnapshot').matchAll(/struct (\w+): Decodable \{([^}]*)\}/g)];
  expect(structs.map(([, name, body]) => [name, body!.match(/let .+/g)])).toEqual(expected);
});

test('Swift reads the current snapshot version', () => {
  expect(readSwift('WidgetSnapshot')).toContain(`let snapshotVersion = ${SNAPSHOT_VERSION}\n`);
});

test.each(['signedOut', 'noDates', 'noQuotes'] as const)('Swift has the %s message', (key) => {
  const { title, message } = widgetStrings[key];
  expect(readSwift('UpcomingWidget') + readSwift('QuoteWidget')).toContain(
    `title: "${title}", message: "${message}"`,
  );
});

test('a daily period starts at local midnight', () => {
  const getIndex = (date: string, time: string) =>
    getPeriodIndex(getLocalInstant(date, time), 1440);
  const first = getIndex(TODAY, '00:00');
  expect([getIndex(TODAY, '23:59'), getIndex(TOMORROW, '00:00')]).toEqual([first, first + 1]);
});

test('the most recently logged book comes first', () => {
  const recent = buildBook({ status: 'reading' });
  const data = buildLibraryData({
    books: indexById([book, buildBook(), recent]),
    logsByBookId: new Map([[recent.id, [buildLog(recent)]]]),
  });
  expect(selectWidgetBooks(data)).toEqual([recent, book]);
});

test('a long plan contributes its next 60 days', () => {
  const plans = indexById([buildDailyPlan(book, 1, addDays(TODAY, -5))]);
  const dates = selectWidgetDates(buildLibraryData({ books: indexById([book]), plans }), NOW);
  expect([dates[0]?.target.date, dates.length]).toEqual([TODAY, 60]);
});

test('every one of 500 quotes is in a snapshot within three days', () => {
  const annotations = indexById(Array.from({ length: 500 }, () => buildAnnotation(book)));
  const selections = [0, 1, 2].map((day) =>
    selectWidgetQuotes(buildLibraryData({ annotations }), getLocalInstant(addDays(TODAY, day))),
  );
  expect(selections.map((quotes) => quotes.length)).toEqual([200, 200, 200]);
  expect(new Set(selections.flat()).size).toBe(500);
});

test('all quotes are shown once the chosen book is removed', () => {
  const quote = buildAnnotation(book);
  const data = buildLibraryData({
    profile: { ...createProfile(USER_ID), widgetQuoteSource: { kind: 'book', bookId: 'removed' } },
    annotations: indexById([quote]),
  });
  expect(selectWidgetQuotes(data, NOW)).toEqual([quote]);
});
