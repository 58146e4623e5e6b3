/** The server declares the same values in server/clubs/limits.py and server/polls/limits.py. */

export const MAX_CLUB_NAME_LENGTH = 80;
export const MAX_CLUB_DESCRIPTION_LENGTH = 2_000;
export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_READ_COUNT = 200;
export const MAX_EVENT_COUNT = 500;
export const MAX_YEARS_FROM_NOW = 5;

export const MAX_QUESTION_LENGTH = 200;
export const MAX_OPTION_LABEL_LENGTH = 120;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;
