"""The web pages behind e-mailed links, and the files that let those links open the app."""

from email.utils import parseaddr
from typing import Any

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods, require_safe

from accounts.client_network import get_client_network
from accounts.deletion import delete_account
from accounts.magic_links import consume_magic_link, get_magic_link, send_magic_link
from accounts.models import MagicLink, User
from accounts.serializers import EmailAddressSerializer
from clubs.services import list_clubs_at_risk
from core.errors import ApiError
from pages.rendering import CONTENT_SECURITY_POLICY, render_page

APP_LINK_PATHS = ["/sign-in/*", "/b/*", "/c/*", "/r/*", "/p/*", "/club/*", "/invite/*"]
FORM_POLICY = CONTENT_SECURITY_POLICY.replace("form-action 'none'", "form-action 'self'")
FORM_ERRORS = {
    "invalid": "Enter an address like name@example.com.",
    "too_many_links": "That was a lot of links. Please try again in an hour.",
    "email_failed": "We couldn\u2019t send the e-mail. Please try again.",
}


@require_safe
def show_sign_in_link(request: HttpRequest, token: str) -> HttpResponse:
    """Hand the token to the app. Mail scanners open links, so this consumes nothing."""
    is_redeemable = _find_redeemable_link(token, MagicLink.Purpose.SIGN_IN) is not None
    return render_page(request, "accounts/sign_in.html", {"is_redeemable": is_redeemable})


# Neither form acts on cookies, so a cross-site request gains nothing.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def request_deletion(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return _render_deletion_step(request, "request")
    form = EmailAddressSerializer(data=request.POST)
    context = {"email": request.POST.get("email", "")}
    try:
        if not form.is_valid():
            raise ApiError("invalid", "The email field is not an address.")
        email = form.validated_data["email"]
        send_magic_link(email, MagicLink.Purpose.DELETE_ACCOUNT, get_client_network(request))
    except ApiError as error:
        context["error"] = FORM_ERRORS[str(error.get_codes())]
        return _render_deletion_step(request, "request", context, error.status_code)
    return _render_deletion_step(request, "sent", context)


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def confirm_deletion(request: HttpRequest, token: str) -> HttpResponse:
    link = _find_redeemable_link(token, MagicLink.Purpose.DELETE_ACCOUNT)
    if link is None:
        return _render_deletion_step(request, "expired", status=404)
    context: dict[str, Any] = {"email": link.email}
    user = User.objects.filter(email=link.email).first()
    if user is None:
        return _render_deletion_step(request, "unknown", context)
    if request.method != "POST":
        context["clubs"] = list_clubs_at_risk(user).order_by("name")
        return _render_deletion_step(request, "confirm", context)
    try:
        with transaction.atomic():
            consume_magic_link(token, MagicLink.Purpose.DELETE_ACCOUNT)
            delete_account(user)
    except ApiError:
        return _render_deletion_step(request, "expired", status=404)
    return _render_deletion_step(request, "deleted")


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    app = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.IOS_BUNDLE_ID}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return JsonResponse({"applinks": {"details": [app] if settings.APPLE_TEAM_ID else []}})


@require_safe
def get_asset_links(request: HttpRequest) -> JsonResponse:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JsonResponse([statement] if fingerprints else [], safe=False)


def _find_redeemable_link(token: str, purpose: MagicLink.Purpose) -> MagicLink | None:
    try:
        link = get_magic_link(token, purpose)
    except ApiError:
        return None
    return link if link.is_redeemable else None


def _render_deletion_step(
    request: HttpRequest, step: str, context: dict[str, Any] | None = None, status: int = 200
) -> HttpResponse:
    page_context = {
        "step": step,
        "support_email": parseaddr(settings.SUPPORT_EMAIL)[1],
        "lifetime_minutes": settings.MAGIC_LINK_LIFETIME_MINUTES,
        **(context or {}),
    }
    response = render_page(request, "accounts/delete_account.html", page_context, status)
    response["Content-Security-Policy"] = FORM_POLICY
    return response
