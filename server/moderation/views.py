from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_input
from moderation.models import MAX_DETAILS_LENGTH, Report
from moderation.services import submit_report
from moderation.targets import REPORT_TARGETS


class ReportSerializer(serializers.Serializer):
    target_type = serializers.CharField()
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(choices=Report.Reason.values)
    details = serializers.CharField(max_length=MAX_DETAILS_LENGTH, allow_blank=True)

    def validate_target_type(self, target_type: str) -> str:
        if target_type not in REPORT_TARGETS:
            raise serializers.ValidationError(f"targetType must be in {sorted(REPORT_TARGETS)}.")
        return target_type


class ReportsView(APIView):
    @extend_schema(request=ReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report content that the caller can see to the moderators."""
        submit_report(get_user(request), **validate_input(ReportSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
