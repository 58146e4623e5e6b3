/** The records that a device stores and syncs. docs/sync.md describes their format. */

/** A day on the reader's calendar, `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A UTC instant in ISO 8601. */
export type Instant = string;
/** A local time of day, `HH:mm`. */
export type TimeOfDay = string;

export type BookStatus = 'want' | 'reading' | 'finished';
export type ProgressUnit = 'pages' | 'chapters' | 'percent';
export type Visibility = 'private' | 'followers' | 'public';

export interface Progress {
  unit: ProgressUnit;
  /** Null until the length of the book is known. */
  total: number | null;
  current: number;
}

export interface PastRead {
  startedAt: CalendarDate | null;
  finishedAt: CalendarDate | null;
  isAbandoned: boolean;
}

export interface Edition {
  title: string;
  authors: string[];
  /** ISBN-13, digits only. */
  isbn: string | null;
  pageCount: number | null;
  chapterCount: number | null;
  genre: string | null;
  coverMediaId: string | null;
}

export interface Book extends Edition {
  id: string;
  catalogBookId: string | null;
  origin: 'manual' | 'catalog' | 'import';
  /** The values that the manual form held when saved. The server lists them in the catalog. */
  catalogSubmission: Edition | null;
  series: string | null;
  tags: string[];
  status: BookStatus;
  /** Applies only while `status` is `reading`. */
  isPaused: boolean;
  /** Applies only while `status` is `finished`. */
  isAbandoned: boolean;
  progress: Progress;
  /** Zero for the first read. */
  readIndex: number;
  startedAt: CalendarDate | null;
  finishedAt: CalendarDate | null;
  /** Earlier reads, oldest first. */
  pastReads: PastRead[];
  /** The private rating, 0.25 to 5. */
  rating: number | null;
  /** The private review. */
  review: string;
  notes: string;
  customFields: Record<string, string>;
  visibility: Visibility;
  /** Owned by the server; a push cannot set it. */
  shareToken: string | null;
  createdAt: Instant;
}

export interface Milestone {
  date: CalendarDate;
  targetValue: number;
}

export interface Schedule {
  mode: 'endDate' | 'pace';
  unit: ProgressUnit;
  total: number;
  startDate: CalendarDate;
  /** The progress that the first milestone starts from. */
  startValue: number;
  /** The chosen date, or in pace mode the date of the last milestone. */
  endDate: CalendarDate;
  /** Null unless `mode` is `pace`. */
  dailyPace: number | null;
  distribution: 'fixed' | 'even';
  /** Weekday 0 is Sunday. */
  excludedWeekdays: number[];
  excludedDates: CalendarDate[];
  milestones: Milestone[];
  createdAt: Instant;
}

/** A milestone of a replaced schedule, kept for the calendar and stats. */
export interface ArchivedMilestone extends Milestone {
  startValue: number;
  unit: ProgressUnit;
  total: number;
  readIndex: number;
  isDone: boolean;
}

/** Never deleted apart from its book: removing a plan sets `schedule` to null. */
export interface Plan {
  /** The id of the book. */
  id: string;
  schedule: Schedule | null;
  archivedMilestones: ArchivedMilestone[];
}

/** Append-only. */
export interface ProgressLog {
  id: string;
  bookId: string;
  /** A `baseline` marks where reading starts. A `retraction` only voids `replacesLogId`. */
  kind: 'reading' | 'baseline' | 'retraction';
  value: number;
  unit: ProgressUnit;
  total: number;
  readIndex: number;
  /** The local day on which the reading took place. */
  date: CalendarDate;
  loggedAt: Instant;
  replacesLogId: string | null;
}

export type AnnotationType = 'note' | 'quote' | 'theory' | 'question';

export interface Annotation {
  id: string;
  bookId: string;
  type: AnnotationType;
  text: string;
  page: number | null;
  /** An e-reader location, `120` or `120-124`. */
  location: string | null;
  imageMediaId: string | null;
  audioMediaId: string | null;
  audioDurationMs: number | null;
  isFavorite: boolean;
  source: 'typed' | 'camera' | 'voice' | 'shared' | 'imported';
  createdAt: Instant;
}

export interface AlertTarget {
  /** `targetId` is a `ClubDate` id for `club`, and a book id otherwise. */
  targetType: 'milestone' | 'start' | 'finish' | 'club';
  targetId: string;
  date: CalendarDate;
}

export type AlertSetting =
  | { mode: 'default' }
  | { mode: 'none' }
  /** Fires `offsetMinutes` before `time` on the target's date. */
  | { mode: 'custom'; time: TimeOfDay; offsetMinutes: number };

/** Never deleted apart from its book: resetting an alert sets the `default` mode. */
export interface AlertOverride extends AlertTarget {
  /** `targetType:targetId:date`. */
  id: string;
  setting: AlertSetting;
}

export type WidgetQuoteSource = { kind: 'favorites' } | { kind: 'book'; bookId: string };

export interface Profile {
  /** The id of the user. */
  id: string;
  displayName: string;
  avatarMediaId: string | null;
  isPublic: boolean;
  defaultVisibility: Visibility;
  theme: 'system' | 'light' | 'dark';
  /** Null turns the quote notification off. */
  quoteTime: TimeOfDay | null;
  /** Null turns the default reminder off. */
  reminderTime: TimeOfDay | null;
  /** Null selects every quote. */
  widgetQuoteSource: WidgetQuoteSource | null;
  widgetRotationMinutes: 15 | 60 | 360 | 1440;
  yearlyGoal: number | null;
}

export interface RecordsByType {
  profile: Profile;
  book: Book;
  plan: Plan;
  log: ProgressLog;
  annotation: Annotation;
  alertOverride: AlertOverride;
}

export type RecordType = keyof RecordsByType;

/** A club's event or the start or end of a followed read, cached read-only from the server. */
export type ClubDate = {
  id: string;
  clubId: string;
  clubName: string;
  title: string;
} & (
  | { kind: 'event'; startsAt: Instant }
  | { kind: 'readStart' | 'readEnd'; date: CalendarDate; clubReadId: string; bookId: string }
);

/** Everything that an account holds on a device. Deleted records are absent. */
export interface LibraryData {
  profile: Profile;
  books: ReadonlyMap<string, Book>;
  /** By book id. */
  plans: ReadonlyMap<string, Plan>;
  /** In no particular order. */
  logsByBookId: ReadonlyMap<string, readonly ProgressLog[]>;
  annotations: ReadonlyMap<string, Annotation>;
  alertOverrides: ReadonlyMap<string, AlertOverride>;
  clubDates: readonly ClubDate[];
}
