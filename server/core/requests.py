from typing import Any

from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework.serializers import Serializer

from accounts.models import User


def get_user(request: Request) -> User:
    """Return the authenticated user, narrowed from Django's `User | AnonymousUser`."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def validate_input(
    serializer_class: type[Serializer], data: Any, *, partial: bool = False
) -> dict[str, Any]:
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
