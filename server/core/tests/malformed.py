"""Values that no field expects."""

from base64 import b64encode

UNEXPECTED_VALUES = [
    *(None, True, -1, 0.5, 2**31, 10**30, float("nan"), float("inf")),
    *("", " ", "nan", "a\x00", "\ud800", "x" * 30_000, "a@" + "é" * 70 + ".com"),
    *("0000-01-01", "0001-01-01", "9999-12-31"),
    *("0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"),
    "00000000-0000-4000-8000-000000000000",
    *([], [None], [[]], [{}], {}, {"\x00": "\x00", "\ud800": 1}),
]

MALFORMED_BODIES = [
    *(b"", b"{", b"\xff\xfe", b"\x00", b"9" * 5_000, b'{"a": 1e999}'),
    b"[" * 100_000,
    b'{"a":' * 900 + b"1" + b"}" * 900,
]

UNEXPECTED_CONTENT_TYPES = [
    *("", "text/plain", "application/x-www-form-urlencoded", "application/json;;=;"),
    *("multipart/form-data", "multipart/form-data; boundary=x"),
]

CURSOR_CONTENTS = [
    *("p=abc", "p=%00", "p=%ff", "p=9999-12-31T23:59:59-23:00", f"p={10**30}"),
    *("o=-1", f"o={10**30}", "r=1", "r=1&o=5&p=2027-01-01T00:00Z"),
]

# Percent-encoded, as they appear in a URL.
MALFORMED_URL_VALUES = [
    *("", "%00", "%0A", "%ff", "%ED%A0%80", "%25_%5C", "'", "-1", "1.5", "nan"),
    *("%C2%B2" * 13, "9" * 5_000, "a%20" * 99),
]
MALFORMED_CURSORS = [b64encode(content.encode()).decode() for content in CURSOR_CONTENTS]


def list_mutations(value):
    """Yields copies of `value` with one part, at any depth, replaced by an unexpected value."""
    yield from UNEXPECTED_VALUES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: mutation} for mutation in list_mutations(item))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in list_mutations(value[0]))
