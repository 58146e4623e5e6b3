import { convertToIsbn10, normalizeIsbn } from '@/domain/import/isbn';

test.each([
  ['9780141439549', '9780141439549'],
  ['978-0-14-143954-9', '9780141439549'],
  ['ISBN-13: 978 0 14 143954 9', '9780141439549'],
  ['0141439548', '9780141439549'],
  ['080442957x', '9780804429573'],
])('%s normalizes to %s', (text, expected) => {
  expect(normalizeIsbn(text)).toBe(expected);
});

test.each(['', '9780141439540', '0141439541', 'B08FHBV4ZX', '4006381333931', '9.78E+12'])(
  '"%s" is not an ISBN',
  (text) => {
    expect(normalizeIsbn(text)).toBeNull();
  },
);

test('an ISBN-13 with the 978 prefix converts to an ISBN-10', () => {
  expect(convertToIsbn10('9780804429573')).toBe('080442957X');
});

test('an ISBN-13 with the 979 prefix has no ISBN-10', () => {
  expect(convertToIsbn10('9791090636071')).toBeNull();
});
