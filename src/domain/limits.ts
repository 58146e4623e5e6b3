/** Input limits. The server declares the ones that it enforces in server/core/limits.py. */

const MEGABYTE = 1024 * 1024;

export const MAX_TITLE_LENGTH = 1_000;
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_TOTAL = 100_000;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_CUSTOM_FIELD_COUNT = 50;
export const MAX_CUSTOM_FIELD_NAME_LENGTH = 100;
export const MAX_CUSTOM_FIELD_VALUE_LENGTH = 1_000;
export const MAX_PLAN_YEARS = 5;
export const MAX_YEARLY_GOAL = 1_000;
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_HIGHLIGHT_COUNT = 100_000;
export const MAX_IMAGE_BYTES = 15 * MEGABYTE;
export const MAX_IMAGE_PIXELS = 50_000_000;
export const MAX_RECORDING_MINUTES = 30;
export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PUSH_BYTES = 2 * MEGABYTE;

/** How long a toast offers undo. A deletion is pushed only after it. */
export const UNDO_TIMEOUT_MS = 6_000;
