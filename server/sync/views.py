import logging
from typing import cast

from django.db import IntegrityError
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import JSONParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import Session
from core.errors import ApiError
from core.limits import MAX_PUSH_BYTES
from core.requests import get_user, validate_input
from sync.pull import read_page
from sync.push import apply_push
from sync.rejections import PushTooLargeError
from sync.renderers import RecordRenderer
from sync.serializers import (
    SyncPageSerializer,
    SyncPullQuerySerializer,
    SyncPushResultSerializer,
    SyncPushSerializer,
)

logger = logging.getLogger(__name__)


class PushView(APIView):
    parser_classes = [JSONParser]
    renderer_classes = [RecordRenderer]

    @extend_schema(request=SyncPushSerializer, responses=SyncPushResultSerializer)
    def post(self, request: Request) -> Response:
        """Store a device's changes and deletions. Repeating a push is safe."""
        if len(request.body) > MAX_PUSH_BYTES:
            raise PushTooLargeError
        push = validate_input(SyncPushSerializer, request.data)
        try:
            rejections = apply_push(cast(Session, request.auth), push)
        except IntegrityError as error:
            logger.warning("A push violated a constraint: %s", type(error.__cause__).__name__)
            raise ApiError(
                "conflict", "A concurrent write conflicts with the push.", status.HTTP_409_CONFLICT
            ) from error
        if rejections:
            codes = sorted({rejection["code"] for rejection in rejections})
            logger.info("Rejected changes of app version %r: %s", push["app_version"], codes)
        return Response({"rejections": rejections})


class PullView(APIView):
    renderer_classes = [RecordRenderer]

    @extend_schema(parameters=[SyncPullQuerySerializer], responses=SyncPageSerializer)
    def get(self, request: Request) -> Response:
        """Return the next page of the caller's records that changed after `cursor`."""
        query = validate_input(SyncPullQuerySerializer, request.query_params)
        return Response(read_page(get_user(request), query["cursor"]))
