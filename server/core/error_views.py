"""The responses to errors outside a REST framework view. API paths get the API's error format."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults
from django.views.decorators.csrf import csrf_exempt
from rest_framework import status

from core.errors import build_error_body

API_PATH_PREFIX = "/api/"


@csrf_exempt
def refuse_unknown_route(request: HttpRequest) -> HttpResponse:
    body = build_error_body("not_found", "No route matches the path.")
    return JsonResponse(body, status=status.HTTP_404_NOT_FOUND)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if not request.path.startswith(API_PATH_PREFIX):
        return defaults.bad_request(request, exception)
    body = build_error_body("parse_error", "The request is malformed.")
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if not request.path.startswith(API_PATH_PREFIX):
        return defaults.server_error(request)
    body = build_error_body("server_error", "The server failed to handle the request.")
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
