/**
 * What the home-screen widgets draw from. ios/PacemarkWidgets/WidgetSnapshot.swift declares the
 * same types, so change both together and raise the version.
 */
import type { CalendarDate } from '../records';

export const SNAPSHOT_VERSION = 1;

export interface WidgetBook {
  title: string;
  /** Such as "42%". Empty while the length of the book is unknown. */
  progressLabel: string;
  /** From 0 to 1. */
  fraction: number;
  /** The palette of the generated cover, as `#RRGGBB`. */
  coverColor: string;
  motifColor: string;
}

export interface WidgetDate {
  date: CalendarDate;
  /** Such as "Thu 21 Jan". The widget replaces it for today and tomorrow. */
  dateLabel: string;
  title: string;
  detail: string;
}

export interface WidgetQuote {
  text: string;
  attribution: string;
  /** The deep link path that a tap opens. */
  path: string;
}

export interface WidgetSnapshot {
  version: number;
  books: WidgetBook[];
  /** In date order. A widget skips the dates that have passed. */
  dates: WidgetDate[];
  quotes: WidgetQuote[];
  rotationMinutes: number;
}
