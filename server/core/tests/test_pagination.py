from base64 import b64encode

import pytest
from rest_framework.exceptions import NotFound
from rest_framework.request import Request

from catalog.models import CatalogBook
from core.pagination import CursorPagination


@pytest.mark.django_db
@pytest.mark.parametrize("cursor", [b"p=abc", b"p=%00", b"p=0001-01-01T00:00:00%2B23:59"])
def test_cursor_with_an_invalid_position_is_not_found(rf, cursor):
    request = Request(rf.get("/", {"cursor": b64encode(cursor).decode()}))

    with pytest.raises(NotFound):
        CursorPagination().paginate_queryset(CatalogBook.objects.all(), request)
