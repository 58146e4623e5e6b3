import { createTranslator } from '@/i18n/createTranslator';
import { createFormat } from '@/i18n/format';

test.each([
  ['en-GB', 1],
  ['en-US', 0],
  ['ar-EG', 6],
  ['zh-Hant-TW', 0],
])('the week of %s starts on weekday %i', (locale, expected) => {
  expect(createFormat(locale, createTranslator(locale)).firstWeekday).toBe(expected);
});

test('a count inside a string follows the locale', () => {
  expect(createTranslator('de-DE').t('stats:books', { count: 1200 })).toBe('1.200 books');
});
