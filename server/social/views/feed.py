from django.db.models import QuerySet
from rest_framework.generics import ListAPIView

from core.pagination import CursorPagination
from core.requests import get_user
from social.models import FeedEvent
from social.serializers import FeedEventSerializer
from social.visibility import PRIVATE_TEXT_FIELDS, get_feed_events


class FeedView(ListAPIView):
    """The updates of the readers whom the caller follows, newest first."""

    serializer_class = FeedEventSerializer
    pagination_class = CursorPagination

    def get_queryset(self) -> QuerySet[FeedEvent]:
        events = get_feed_events(get_user(self.request))
        return events.select_related("actor__profile", "book__catalog_book", "review").defer(
            *(f"book__{name}" for name in PRIVATE_TEXT_FIELDS)
        )
