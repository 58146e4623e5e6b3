"""The API's one error format: `{code, message, fields}`. The app translates `code`."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class ApiError(exceptions.APIException):
    """A refusal with a stable `code`."""

    def __init__(
        self, code: str, message: str, status_code: int = status.HTTP_400_BAD_REQUEST
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code


def build_error_body(
    code: Any, message: str, fields: dict[Any, Any] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": fields or {}}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_error(error)
    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return response
    if isinstance(error, exceptions.ValidationError):
        codes = error.get_codes()
        fields = codes if isinstance(codes, dict) else None
        response.data = build_error_body("invalid", "The request has invalid fields.", fields)
    else:
        response.data = build_error_body(error.get_codes(), str(error.detail))
    return response


def _convert_error(error: Exception) -> Exception:
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, RequestDataTooBig):
        return ApiError("too_large", str(error), status.HTTP_413_REQUEST_ENTITY_TOO_LARGE)
    if isinstance(error, RecursionError):
        return exceptions.ParseError("The request body is nested too deeply.")
    if isinstance(error, OperationalError):
        logger.error("The database is unavailable: %s", error)
        return ApiError(
            "unavailable", "The database is unavailable.", status.HTTP_503_SERVICE_UNAVAILABLE
        )
    return error
