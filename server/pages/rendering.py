from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.http.response import HttpResponseBase
from django.shortcuts import render

# Pages have no scripts, inline styles or forms.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
APP_URL_PREFIX = "pacemark://"


def add_link_headers(response: HttpResponseBase) -> HttpResponseBase:
    """Keep the response to a revocable link out of caches, search engines and referrers."""
    response["Cache-Control"] = "no-store"
    response["X-Robots-Tag"] = "noindex, nofollow"
    response["Referrer-Policy"] = "no-referrer"
    return response


def render_page(
    request: HttpRequest, template: str, context: dict[str, Any], status: int = 200
) -> HttpResponse:
    """Render a template that extends pages/base.html. `app_url` opens the same path in the app."""
    page_context = {
        "public_url": settings.PUBLIC_URL,
        "app_url": APP_URL_PREFIX + request.path.lstrip("/"),
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    response = render(request, template, page_context | context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    add_link_headers(response)
    return response


def render_not_shared(request: HttpRequest) -> HttpResponse:
    """Answer a revoked link and an unknown one alike."""
    return render_page(request, "pages/not_shared.html", {}, status=404)
