/** Reads the second line of a Kindle clipping, in any of the supported languages. */
import { createDate } from '../import/cells/dates';
import { cleanLine } from '../import/cells/text';
import type { Instant } from '../records';

export type ClippingKind = 'highlight' | 'note' | 'bookmark' | 'article';

export type Range = [start: number, end: number];

export interface Metadata {
  /** An entry in an unknown language counts as a highlight. */
  kind: ClippingKind;
  pages: Range | null;
  locations: Range | null;
  addedAt: Instant | null;
}

const MAX_LINE_LENGTH = 300;

const KIND_WORDS: [ClippingKind, string[]][] = [
  [
    'bookmark',
    [
      'bookmark',
      'lesezeichen',
      'signet',
      'marcador',
      'segnalibro',
      'bladwijzer',
      'ブックマーク',
      '书签',
      'закладка',
    ],
  ],
  ['note', ['note', 'notiz', 'nota', 'notitie', 'メモ', '笔记', 'заметка']],
  ['article', ['clip this article']],
];
const KINDS_BY_WORD = new Map(
  KIND_WORDS.flatMap(([kind, words]) => words.map((word) => [word, kind] as const)),
);
const KIND_WORD = new RegExp([...KINDS_BY_WORD.keys()].join('|'));

const RANGE = String.raw`(\d{1,9})(?:(?:[-–]| t/m )(\d{1,9}))?`;
const LOCATION = new RegExp(
  String.raw`(?:location|loc\.|position|pos\.|emplacement|posición|posição|posizione|locatie|место|месте|位置(?:no\.)?)\s?#?${RANGE}`,
);
const PAGE = new RegExp(String.raw`(?:page|seite|página|pagina|странице|第)\s?${RANGE}`);
const JAPANESE_PAGE = new RegExp(`${RANGE}ページ`);

/** The stems of each month's name, January first. */
const MONTH_STEMS = [
  /^(jan|jän|ene|gen|янв)/,
  /^(feb|fév|fev|фев)/,
  /^(mar|mär|maa|мар)/,
  /^(apr|avr|abr|апр)/,
  /^(may|mai|mag|mei|ма[яй])/,
  /^(jun|juin|giu|июн)/,
  /^(jul|juil|lug|июл)/,
  /^(aug|aoû|ago|авг)/,
  /^(sep|set|сен)/,
  /^(oct|okt|out|ott|окт)/,
  /^(nov|ноя)/,
  /^(dec|dez|déc|dic|дек)/,
];
const DAY_FIRST = /(\d{1,2})(?:\.|er)? (?:de )?([^\s\d]+) (?:de )?(\d{4})/;
const MONTH_FIRST = /, ([a-z]+) (\d{1,2}), (\d{4})/;
const YEAR_FIRST = /(\d{4})年(\d{1,2})月(\d{1,2})日/;
const TIME = /(\d{1,2})(?::| h )(\d{2})(?:(?::| min )(\d{2}))?/;

/** Expands an abbreviated end: 5444-45 is 5444 to 5445. */
function toRange(match: RegExpExecArray | null): Range | null {
  if (!match) {
    return null;
  }
  const startText = match[1]!;
  const endText = match[2] ?? startText;
  const start = Number(startText);
  const end = Number(startText.slice(0, Math.max(0, startText.length - endText.length)) + endText);
  return [start, Math.max(start, end)];
}

function getMonthNumber(name: string): number {
  return MONTH_STEMS.findIndex((stem) => stem.test(name)) + 1;
}

function parseDay(text: string): string | null {
  let match = MONTH_FIRST.exec(text);
  if (match) {
    return createDate(Number(match[3]), getMonthNumber(match[1]!), Number(match[2]));
  }
  if ((match = DAY_FIRST.exec(text))) {
    return createDate(Number(match[3]), getMonthNumber(match[2]!), Number(match[1]));
  }
  match = YEAR_FIRST.exec(text);
  return match && createDate(Number(match[1]), Number(match[2]), Number(match[3]));
}

/** A Kindle writes its local time without a zone, so the device's zone is assumed. */
function parseInstant(text: string): Instant | null {
  const day = parseDay(text);
  if (day === null) {
    return null;
  }
  const time = TIME.exec(text);
  const hour = Number(time?.[1] ?? 12);
  const isAfternoon = text.endsWith('pm') || text.includes('下午');
  const isMorning = text.endsWith('am') || text.includes('上午');
  const instant = new Date(`${day}T12:00:00`);
  instant.setHours(
    isAfternoon || isMorning ? (hour % 12) + (isAfternoon ? 12 : 0) : hour,
    Number(time?.[2] ?? 0),
    Number(time?.[3] ?? 0),
  );
  return instant.toISOString();
}

export function parseMetadata(line: string): Metadata {
  const text = cleanLine(line.slice(0, MAX_LINE_LENGTH)).toLowerCase();
  const dateStart = text.lastIndexOf('|');
  const position = dateStart < 0 ? text : text.slice(0, dateStart);
  return {
    kind: KINDS_BY_WORD.get(KIND_WORD.exec(position)?.[0] ?? '') ?? 'highlight',
    pages: toRange((position.includes('ページ') ? JAPANESE_PAGE : PAGE).exec(position)),
    locations: toRange(LOCATION.exec(position)),
    addedAt: parseInstant(text.slice(dateStart + 1)),
  };
}
