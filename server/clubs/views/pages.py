from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from clubs.models import Club
from pages.rendering import render_not_shared, render_page


@require_safe
def show_club(request: HttpRequest, **link: str) -> HttpResponse:
    """The page of a public club or an invite. It names no member and no event."""
    club = Club.objects.linked_by(**link).with_summary(None).first()
    if club is None:
        return render_not_shared(request)
    context = {
        "club": club,
        "is_invite": "token" in link,
        "title": club.name,
        "description": club.description or "A book club on Pacemark.",
    }
    return render_page(request, "clubs/club.html", context)
