from django.db.models import QuerySet
from rest_framework.generics import ListAPIView

from core.pagination import CursorPagination
from core.requests import get_user
from social.models import FeedEvent
from social.serializers import VISIBLE_BOOK_COLUMNS, FeedEventSerializer
from social.visibility import get_feed_events

FEED_COLUMNS = (
    *("kind", "unit", "total", "current", "created_at"),
    *("actor__id", "actor__profile__display_name", "actor__profile__avatar_media_id"),
    *("review__rating", "review__body", "review__created_at"),
    *(f"book__{name}" for name in VISIBLE_BOOK_COLUMNS),
)


class FeedPagination(CursorPagination):
    page_size = 20


class FeedView(ListAPIView):
    """The updates of the readers whom the caller follows, newest first."""

    serializer_class = FeedEventSerializer
    pagination_class = FeedPagination

    def get_queryset(self) -> QuerySet[FeedEvent]:
        events = get_feed_events(get_user(self.request))
        related = events.select_related("actor__profile", "book__catalog_book", "review")
        return related.only(*FEED_COLUMNS)
