"""The normalized forms of titles and authors that matching and search compare."""

import hashlib
import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# Apostrophes, and the letters that Unicode does not decompose into a base letter and a mark.
SUBSTITUTIONS = str.maketrans(
    {"'": "", "\u2019": "", "\u0131": "i", "ł": "l", "ø": "o", "đ": "d", "æ": "ae", "œ": "oe"}
)
SEPARATORS = re.compile(r"[\W_]+")
INITIALS_SEPARATORS = re.compile(r"[\s.]+")


def fold_text(text: str) -> str:
    """Remove case, accents and apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return COMBINING_MARKS.sub("", decomposed).translate(SUBSTITUTIONS)


def build_search_text(text: str) -> str:
    """Return the folded words of `text`, separated by single spaces."""
    return SEPARATORS.sub(" ", fold_text(text)).strip()


def build_match_key(title: str, authors: list[str]) -> str:
    """Return a digest of the title and first author, equal for all editions of a book."""
    folded_title = " ".join(fold_text(title).split())
    folded_author = INITIALS_SEPARATORS.sub("", fold_text(authors[0])) if authors else ""
    key = f"{folded_title}\n{folded_author}"
    return hashlib.blake2b(key.encode(), digest_size=16).hexdigest()
