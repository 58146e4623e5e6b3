import { estimateFontSize } from '@/domain/annotations/textFit';

const box = { width: 400, height: 300 };
const estimateSize = (text: string) => estimateFontSize(text, box, 1.3);

test('four times the text gets half the font size', () => {
  expect(estimateSize('word '.repeat(200))).toBeCloseTo(estimateSize('word '.repeat(50)) / 2);
});

test('CJK characters need more room than as many Latin letters', () => {
  expect(estimateSize('吾輩は猫で'.repeat(20))).toBeLessThan(estimateSize('word '.repeat(20)));
});

test('a long word gets a smaller size than as many letters in short words', () => {
  expect(estimateSize('incomprehensibility')).toBeLessThan(estimateSize('so it is to be here'));
});
