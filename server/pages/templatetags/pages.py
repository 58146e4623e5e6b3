from collections.abc import Sequence
from typing import Any, Protocol

from django import template

from pages.covers import get_cover_design, get_palette, get_title_scale, hash_text

register = template.Library()

COVER_WIDTH = 200
TITLE_HEIGHT_RATIO = 0.6
TITLE_LINE_HEIGHT = 1.12


class CoverSubject(Protocol):
    title: str
    authors: Sequence[str]


@register.inclusion_tag("pages/cover.html")
def book_cover(book: CoverSubject, image_url: str | None = None) -> dict[str, Any]:
    """Draw a 2:3 cover as wide as its parent, with `image_url` over the generated one."""
    title_scale = get_title_scale(book.title)
    return get_cover_design(book.title, book.authors) | {
        "book": book,
        "image_url": image_url,
        "title_size": f"{COVER_WIDTH * title_scale:.2f}",
        "line_count": int(TITLE_HEIGHT_RATIO / (title_scale * TITLE_LINE_HEIGHT)),
    }


@register.inclusion_tag("pages/backdrop.html")
def book_backdrop(book: CoverSubject) -> dict[str, Any]:
    """Tint the top of the page with the colour of the book's generated cover."""
    return get_cover_design(book.title, book.authors)


@register.inclusion_tag("pages/avatar.html")
def avatar(name: str, image_url: str | None = None) -> dict[str, Any]:
    initials = "".join(word[0] for word in name.split()[:2]).upper()
    return {"palette": get_palette(hash_text(name)), "initials": initials, "image_url": image_url}
