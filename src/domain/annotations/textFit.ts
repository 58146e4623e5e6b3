/** CJK characters and emoji are about one em wide. A line can break between any two. */
const WIDE_CHARACTERS = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\ufaff\uff00-\uffef\ud800-\udbff]/g;
/** Wider than the average letter, so that the longest word is not broken. */
const WORD_LETTER_WIDTH_EM = 0.6;
const AVERAGE_LETTER_WIDTH_EM = 0.46;
/** A longer word, such as a URL, is broken instead of shrinking the whole text. */
const MAX_UNBROKEN_WORD_LENGTH = 24;

export interface TextBox {
  width: number;
  height: number;
}

export function hasWideCharacters(text: string): boolean {
  return text.search(WIDE_CHARACTERS) >= 0;
}

/** The font size at which `text` about fills `box`. It errs towards too large. */
export function estimateFontSize(text: string, box: TextBox, lineHeightRatio: number): number {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const lengthEm = wideCount + (text.length - wideCount) * AVERAGE_LETTER_WIDTH_EM;
  const longestWordLength = text
    .replace(WIDE_CHARACTERS, ' ')
    .split(/\s+/)
    .reduce((longest, word) => Math.max(longest, word.length), 1);
  return Math.min(
    Math.sqrt((box.width * box.height) / (Math.max(1, lengthEm) * lineHeightRatio)),
    box.width / (Math.min(longestWordLength, MAX_UNBROKEN_WORD_LENGTH) * WORD_LETTER_WIDTH_EM),
  );
}
