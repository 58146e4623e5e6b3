from typing import NamedTuple

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.models import MagicLink


class LinkEmail(NamedTuple):
    path: str
    subject: str
    introduction: str
    action: str


LINK_EMAILS: dict[str, LinkEmail] = {
    MagicLink.Purpose.SIGN_IN: LinkEmail(
        path="sign-in",
        subject="Sign in to Pacemark",
        introduction="Open this link on your phone and your library will be waiting.",
        action="Sign in",
    ),
    MagicLink.Purpose.DELETE_ACCOUNT: LinkEmail(
        path="delete-account",
        subject="Delete your Pacemark account",
        introduction="Open this link to review and confirm. Nothing is deleted until you do.",
        action="Review and confirm",
    ),
}


def send_link_email(link: MagicLink, token: str) -> None:
    content = LINK_EMAILS[link.purpose]
    context = {
        "content": content,
        "url": f"{settings.PUBLIC_URL}/{content.path}/{token}",
        "lifetime_minutes": settings.MAGIC_LINK_LIFETIME_MINUTES,
    }
    send_mail(
        subject=content.subject,
        message=render_to_string("accounts/link_email.txt", context),
        html_message=render_to_string("accounts/link_email.html", context),
        from_email=None,
        recipient_list=[link.email],
    )
