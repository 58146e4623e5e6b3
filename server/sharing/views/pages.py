"""The pages and images behind links. They ignore sessions: every caller is a visitor."""

from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from library.models import UserBook
from pages.rendering import render_not_shared, render_page
from sharing.images import find_avatar, find_cover
from sharing.links import find_shared_book, find_shared_card, find_shared_profile
from social.visibility import get_visible_books
from uploads.models import Upload
from uploads.responses import serve_upload

MAX_SHELF_LENGTH = 12
SHELF_TITLES = {
    UserBook.Status.READING: "Reading",
    UserBook.Status.FINISHED: "Finished",
    UserBook.Status.WANT: "Wants to read",
}


def describe_status(book: UserBook) -> dict[str, str]:
    if book.status == UserBook.Status.WANT:
        return {"label": "Want to read", "tone": "info"}
    if book.status == UserBook.Status.READING:
        if book.is_paused:
            return {"label": "Paused", "tone": "warning"}
        return {"label": "Reading", "tone": "accent"}
    if book.is_abandoned:
        return {"label": "Did not finish", "tone": ""}
    return {"label": "Finished", "tone": "success"}


def serve_image(request: HttpRequest, upload: Upload | None) -> HttpResponse:
    return serve_upload(upload) if upload else render_not_shared(request)


@require_safe
def show_book(request: HttpRequest, token: str) -> HttpResponse:
    book = find_shared_book(token)
    if book is None:
        return render_not_shared(request)
    context = {
        "book": book,
        "status": describe_status(book),
        "percent": min(100, book.current * 100 // book.total) if book.total else None,
        "title": book.title,
        "description": ", ".join(book.authors),
        "image_path": f"/b/{token}/cover" if find_cover(book) else None,
    }
    return render_page(request, "sharing/book.html", context)


@require_safe
def serve_book_cover(request: HttpRequest, token: str) -> HttpResponse:
    book = find_shared_book(token)
    return serve_image(request, find_cover(book) if book else None)


@require_safe
def show_card(request: HttpRequest, token: str) -> HttpResponse:
    card = find_shared_card(token)
    if card is None:
        return render_not_shared(request)
    book = card.annotation.book
    context = {
        "book": book,
        "title": f"A card from {book.title}",
        "description": ", ".join(book.authors),
        "image_path": f"/c/{token}/image",
    }
    return render_page(request, "sharing/card.html", context)


@require_safe
def serve_card_image(request: HttpRequest, token: str) -> HttpResponse:
    card = find_shared_card(token)
    return serve_image(request, card.image if card else None)


@require_safe
def show_profile(request: HttpRequest, token: str) -> HttpResponse:
    profile = find_shared_profile(token)
    if profile is None:
        return render_not_shared(request)
    books = get_visible_books(None).filter(user=profile.user_id)
    books = books.exclude(status=UserBook.Status.FINISHED, is_abandoned=True)
    newest_books = books.only("title", "authors", "cover_media_id").order_by("-created_at")
    shelves = {
        title: list(newest_books.filter(status=status)[:MAX_SHELF_LENGTH])
        for status, title in SHELF_TITLES.items()
    }
    name = profile.display_name or "Reader"
    context = {
        "token": token,
        "is_public": profile.is_public,
        "shelves": [(title, shelf) for title, shelf in shelves.items() if shelf],
        "title": name,
        "description": f"Follow {name} on Pacemark.",
        "image_path": f"/r/{token}/avatar" if find_avatar(profile) else None,
    }
    return render_page(request, "sharing/profile.html", context)


@require_safe
def serve_profile_avatar(request: HttpRequest, token: str) -> HttpResponse:
    profile = find_shared_profile(token)
    return serve_image(request, find_avatar(profile) if profile else None)


@require_safe
def serve_profile_cover(request: HttpRequest, token: str, media_id: UUID) -> HttpResponse:
    books = get_visible_books(None).filter(user__profile__share_token=token)
    book = books.filter(cover_media_id=media_id).first()
    return serve_image(request, find_cover(book) if book else None)


@require_safe
def show_malformed_link(request: HttpRequest) -> HttpResponse:
    return render_not_shared(request)
