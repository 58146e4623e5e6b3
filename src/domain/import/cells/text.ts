import { decode as decodeEntities } from 'html-entities';

import { foldText } from '@/domain/text';

/* eslint-disable no-control-regex -- Control characters count as white space. */
const NEEDS_CLEANING = /[^ -~]| {2}/;
const WHITE_SPACE = /[\s\0-\x1f\x7f]+/g;
/* eslint-enable no-control-regex */
const NON_KEYWORD_CHARACTERS = /[\s!-/:-@[-`{-~\u2010-\u2027\u3000-\u3003]/g;
const ESCAPED_FORMULA = /^'+[=+@-]/;
const LINE_BREAK_TAGS = /<br\s*\/?>|<\/(?:div|li|[ou]l)>/gi;
const PARAGRAPH_END_TAGS = /<\/(?:p|blockquote|h\d)>/gi;
/** Only HTML's own tag names, so that text such as "<3" or "<sigh>" is kept. */
const OTHER_TAGS =
  /<\/?(?:a|b|big|blockquote|br|cite|code|del|div|em|font|h\d|hr|i|img|ins|li|[ou]l|p|pre|s|small|span|spoiler|strike|strong|su[bp]|u)(?:\s[^<>]*)?\/?>/gi;

/** Reduces a header name or a shelf to a form that ignores case, accents, spaces and punctuation. */
export function toKeyword(text: string): string {
  return foldText(text.normalize('NFKC')).replace(NON_KEYWORD_CHARACTERS, '');
}

/** Removes the apostrophe that keeps a spreadsheet from running a cell as a formula. */
export function unescapeFormula(text: string): string {
  return text[0] === "'" && ESCAPED_FORMULA.test(text) ? text.slice(1) : text;
}

/** Returns `text` as one line with single spaces. */
export function cleanLine(text: string): string {
  return (NEEDS_CLEANING.test(text) ? text.replace(WHITE_SPACE, ' ') : text).trim();
}

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function convertHtmlToText(html: string): string {
  let text = html;
  if (text.includes('<')) {
    text = text
      .replace(LINE_BREAK_TAGS, '\n')
      .replace(PARAGRAPH_END_TAGS, '\n\n')
      .replaceAll('<li>', '• ')
      .replace(OTHER_TAGS, '');
  }
  if (text.includes('&')) {
    // The StoryGraph escapes its spoiler tags. An entity can name NUL or half a surrogate pair.
    text = decodeEntities(text.replace(/&lt;\/?spoiler&gt;/g, ''), { scope: 'strict' })
      .replaceAll('\u00a0', ' ')
      .replace(/[\0\ud800-\udfff]/gu, '');
  }
  return (text.includes('\n\n\n') ? text.replace(/\n{3,}/g, '\n\n') : text).trim();
}

/** Splits a list of tags or collections and drops repeated items. */
export function splitList(text: string): string[] {
  return [...new Set(text.split(/[,|]/).map(cleanLine))].filter(Boolean);
}

/** Moves a trailing `(Series, #2)` out of a title. */
export function splitSeries(text: string): { title: string; series: string | null } {
  const start = text.endsWith(')') ? text.lastIndexOf('(') : -1;
  const series = start > 0 ? text.slice(start + 1, -1).trim() : '';
  return /#\s?\d/.test(series) && !series.includes(')')
    ? { title: text.slice(0, start).trimEnd(), series }
    : { title: text, series: null };
}
