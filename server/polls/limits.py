"""Limits of polls. The app declares the same values in src/domain/clubs/limits.ts."""

MAX_QUESTION_LENGTH = 200
MAX_OPTION_LABEL_LENGTH = 120
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 10
