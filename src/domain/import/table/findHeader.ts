import { detectTracker, matchColumns } from '../columns';
import { FileRefusedError } from '../refusal';
import type { TrackerId } from '../sources';
import { findLineEnd, isFilled, removePadding, splitLine, unwrapRow } from './lines';

export interface Header {
  names: string[];
  line: string;
  delimiter: string;
  tracker: TrackerId | null;
  /** The offset of the first line after the header. */
  endOffset: number;
}

const DELIMITERS = [',', '\t', ';', '|'];
const MAX_PREAMBLE_LINE_COUNT = 30;
const MAX_HEADER_LENGTH = 10_000;
const MARKUP_START = /^\s*(?:<[!?a-z]|\{\s*"|\[\s*[{"[])/i;

function listCandidates(text: string): Header[] {
  const candidates: Header[] = [];
  let offset = text.lastIndexOf('\n', text.search(/\S/)) + 1;
  for (let count = 0; count < MAX_PREAMBLE_LINE_COUNT && offset < text.length; count++) {
    const line = text.slice(offset, findLineEnd(text, offset));
    offset += line.length + 1;
    for (const delimiter of line.length <= MAX_HEADER_LENGTH ? DELIMITERS : []) {
      const cells = splitLine(removePadding(line, delimiter), delimiter) ?? [];
      const names = (unwrapRow(cells, delimiter) ?? cells).map((name) => name.trim());
      if (names.some(isFilled)) {
        candidates.push({
          names,
          line,
          delimiter,
          tracker: detectTracker(names),
          endOffset: offset,
        });
      }
    }
  }
  return candidates;
}

/** Prefers the most recognised column names, then the most columns. */
function scoreCandidate({ names }: Header): number {
  const indexes = Object.values(matchColumns(names, 'other'));
  const knownCount = indexes.filter((index) => index !== undefined).length;
  return knownCount * MAX_HEADER_LENGTH + names.filter(isFilled).length;
}

/** Finds the header row and its delimiter, skipping any title rows above it. */
export function findHeader(text: string): Header {
  const candidates = MARKUP_START.test(text) ? [] : listCandidates(text);
  const trackerHeaders = candidates.filter((candidate) => candidate.tracker !== null);
  const [best] = (trackerHeaders.length > 0 ? trackerHeaders : candidates)
    .map((header) => ({ header, score: scoreCandidate(header) }))
    .sort(
      (left, right) => right.score - left.score || left.header.endOffset - right.header.endOffset,
    );
  if (!best) {
    throw new FileRefusedError({ code: 'notTable' });
  }
  return best.header;
}
