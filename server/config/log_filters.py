import logging
import re

# A path segment of the length of a share token (22) or of a magic link's token (43).
TOKEN_SEGMENT = re.compile(r"/(?:[\w-]{22}|[\w-]{43})(?![\w.-])")


class TokenRedactionFilter(logging.Filter):
    """Django logs a failed request with its path, which can hold a token that is still valid."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = TOKEN_SEGMENT.sub("/<token>", record.getMessage())
        record.args = ()
        return True
