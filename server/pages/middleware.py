import logging

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin
from rest_framework import status

from pages.rendering import render_page

logger = logging.getLogger(__name__)


class DatabaseOutageMiddleware(MiddlewareMixin):
    """Answers 503 for a page during a database outage, as `core.errors` does for the API."""

    def process_exception(self, request: HttpRequest, error: Exception) -> HttpResponse | None:
        if not isinstance(error, OperationalError):
            return None
        logger.error("The database is unavailable: %s", error)
        return render_page(
            request, "pages/unavailable.html", {}, status.HTTP_503_SERVICE_UNAVAILABLE
        )
