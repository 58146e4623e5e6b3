"""Limits of clubs. The app declares the ones that its forms check in src/domain/clubs/limits.ts."""

MAX_CLUB_NAME_LENGTH = 80
MAX_CLUB_DESCRIPTION_LENGTH = 2_000
MAX_EVENT_TITLE_LENGTH = 200
MAX_READ_COUNT = 200
MAX_EVENT_COUNT = 500
# How far from now a read, an event or the close of a poll may be.
MAX_YEARS_FROM_NOW = 5
