import { createBookFormSchema, getFormValues } from '@/features/catalog/bookFormSchema';
import { createTranslator } from '@/i18n/createTranslator';
import { createFormat } from '@/i18n/format';

const translator = createTranslator();
const schema = createBookFormSchema(
  translator.getFixedT(null, 'catalog'),
  createFormat('en-GB', translator),
  null,
);

function parseForm(fields: Record<string, string>) {
  return schema.safeParse({ ...getFormValues({ title: 'Emma' }), ...fields });
}

test.each([
  ['Terry Pratchett, Neil Gaiman', ['Terry Pratchett', 'Neil Gaiman']],
  [' Terry Pratchett ;Neil Gaiman, ', ['Terry Pratchett', 'Neil Gaiman']],
  ['Martin Luther King, Jr., Ivan Klíma', ['Martin Luther King, Jr.', 'Ivan Klíma']],
  ['', []],
])('the authors "%s" are parsed', (authors, expected) => {
  expect(parseForm({ authors }).data?.authors).toEqual(expected);
});

test.each(['1276', ' 1,276 ', '1.276', '1 276'])('the page count "%s" is 1276', (pageCount) => {
  expect(parseForm({ pageCount }).data?.pageCount).toBe(1276);
});

test.each(['0', '-3', '12.5', '1e3', 'many', '100001'])(
  'the page count "%s" is rejected',
  (pageCount) => {
    expect(parseForm({ pageCount }).error?.issues[0]?.message).toMatch(/from 1 to 100,000/);
  },
);

test('an ISBN-10 is stored as an ISBN-13', () => {
  expect(parseForm({ isbn: '0-14-143958-0' }).data?.isbn).toBe('9780141439587');
});

test('an ISBN with a wrong check digit is rejected', () => {
  expect(parseForm({ isbn: '9780141439588' }).success).toBe(false);
});

test('a title past the limit is rejected with the limit', () => {
  expect(parseForm({ title: 'a'.repeat(1001) }).error?.issues[0]?.message).toMatch(/1,000/);
});
