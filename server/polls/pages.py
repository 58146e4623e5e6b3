from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.http.response import HttpResponseBase
from django.views.decorators.http import require_safe

from pages.rendering import add_link_headers, render_not_shared, render_page
from polls.models import Poll, PollOption
from uploads.models import Upload
from uploads.responses import serve_upload


@require_safe
def show_poll(request: HttpRequest, token: str) -> HttpResponse:
    poll = Poll.objects.with_options().linked_by(token).first()
    if poll is None:
        return render_not_shared(request)
    context: dict[str, Any]
    if poll.club is not None:
        # The visitor may not be a member, so the page shows nothing of the poll or a private club.
        context = {"title": "A club poll", "club": poll.club if poll.club.is_public else None}
        return render_page(request, "polls/club_poll.html", context)
    context = {
        "title": poll.question,
        "description": "A poll on Pacemark.",
        "poll": poll,
        "final_vote_count": poll.votes.count() if poll.is_closed else None,
    }
    return render_page(request, "polls/poll.html", context)


@require_safe
def serve_option_image(request: HttpRequest, token: str, option_id: UUID) -> HttpResponseBase:
    standalone_polls = Poll.objects.linked_by(token).filter(club=None)
    options = PollOption.objects.filter(id=option_id, poll__in=standalone_polls)
    upload = Upload.objects.filter(id__in=options.values("image_media_id")).first()
    if upload is None:
        return render_not_shared(request)
    return add_link_headers(serve_upload(upload))
