from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_input
from uploads.access import can_view_upload
from uploads.models import Upload
from uploads.processing import get_max_byte_count
from uploads.responses import serve_upload
from uploads.services import store_upload

BINARY_MEDIA_TYPE = "application/octet-stream"


class UploadQuerySerializer(serializers.Serializer):
    purpose = serializers.ChoiceField(choices=Upload.Purpose.values)


class UploadView(APIView):
    @extend_schema(responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Download a file that the caller owns or may see."""
        upload = get_object_or_404(Upload, id=id)
        if not can_view_upload(get_user(request), upload):
            raise Http404
        return serve_upload(upload)

    @extend_schema(
        parameters=[UploadQuerySerializer],
        request={BINARY_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={204: None},
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Store the request body under an id made on the device. Repeating it changes nothing."""
        purpose = validate_input(UploadQuerySerializer, request.query_params)["purpose"]
        content = request.read(get_max_byte_count(purpose) + 1)
        store_upload(get_user(request), id, purpose, content)
        return Response(status=status.HTTP_204_NO_CONTENT)
