import { toKeyword } from './cells/text';
import { type Field, type SourceId, SOURCES, type TrackerId } from './sources';

/** The index of the column that holds each field. */
export type ColumnIndexes = Partial<Record<Field, number>>;

/** `Read Status` is also a common name in personal spreadsheets, so StoryGraph is tried last. */
const DETECTION_ORDER: TrackerId[] = [
  'hardcover',
  'goodreads',
  'librarything',
  'bookwyrm',
  'storygraph',
];

function findColumn(keywords: readonly string[], names: readonly string[]): number | undefined {
  return names.map((name) => keywords.indexOf(toKeyword(name))).find((index) => index >= 0);
}

export function matchColumns(header: readonly string[], sourceId: SourceId): ColumnIndexes {
  const keywords = header.map(toKeyword);
  return Object.fromEntries(
    Object.entries(SOURCES[sourceId].columns).map(([field, names]) => [
      field,
      findColumn(keywords, names),
    ]),
  );
}

export function detectTracker(header: readonly string[]): TrackerId | null {
  const keywords = header.map(toKeyword);
  return (
    DETECTION_ORDER.find(
      (id) => findColumn(keywords, SOURCES[id].identifyingColumns) !== undefined,
    ) ?? null
  );
}
