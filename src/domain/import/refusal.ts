import type { CalendarDate } from '../records';
import type { TrackerId } from './sources';

export type BinaryFormat = 'spreadsheet' | 'image' | 'pdf' | 'binary';

/** Why a whole file cannot be imported. */
export type Refusal =
  | { code: 'empty' | 'noRows' | 'notTable' | 'unknownSource' | 'noTitleColumn' | BinaryFormat }
  | { code: 'notClippings' | 'notBackup' | 'truncatedBackup' | 'newerBackup' | 'unreadable' }
  | { code: 'tooLarge' | 'tooManyRows' | 'tooManyHighlights'; limit: number }
  | { code: 'wrongSource'; requested: TrackerId; detected: TrackerId }
  | { code: 'notFromSource'; requested: TrackerId; column: string }
  | { code: 'unclosedQuotes'; rowNumber: number }
  | { code: 'damagedBackup'; path: string }
  | { code: 'ambiguousDates'; example: AmbiguousDate };

/** A date cell and its two readings. */
export interface AmbiguousDate {
  rowNumber: number;
  text: string;
  dmy: CalendarDate;
  mdy: CalendarDate;
}

export class FileRefusedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The file was refused with code ${refusal.code}.`);
  }
}
