"""Input limits. The app declares the same values in src/domain/limits.ts."""

MAX_TITLE_LENGTH = 1_000
MAX_TEXT_LENGTH = 100_000
MAX_TOTAL = 100_000
MAX_DISPLAY_NAME_LENGTH = 80
MAX_CUSTOM_FIELD_COUNT = 50
MAX_IMAGE_BYTES = 15 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
MAX_RECORDING_MINUTES = 30
MAX_PUSH_RECORD_COUNT = 500
MAX_PUSH_BYTES = 2 * 1024 * 1024

# The limits of a request body, which only the server declares.
MAX_BODY_BYTES = MAX_PUSH_BYTES
# Twice the size of the longest recording at the app's bit rate. No other upload is larger.
MAX_RECORDING_BYTES = 30 * 1024 * 1024
