from datetime import timedelta
from uuid import UUID

from django.db.models import OuterRef, Subquery
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from clubs import schedule, serializers
from clubs.access import require_admin, require_member
from clubs.models import ClubEvent, ClubRead, ClubReadOptIn
from clubs.pace import compute_pace
from core.requests import get_user, validate_input

SCHEDULE_HISTORY = timedelta(days=365)


def get_managed_read(request: Request, club_id: UUID, read_id: UUID) -> ClubRead:
    return get_object_or_404(require_admin(get_user(request), club_id).club.reads, id=read_id)


def get_managed_event(request: Request, club_id: UUID, event_id: UUID) -> ClubEvent:
    return get_object_or_404(require_admin(get_user(request), club_id).club.events, id=event_id)


class ReadListView(APIView):
    @extend_schema(responses=serializers.ClubReadSerializer(many=True))
    def get(self, request: Request, club_id: UUID) -> Response:
        member = require_member(get_user(request), club_id)
        own_book_id = Subquery(member.opt_ins.filter(read=OuterRef("pk")).values("user_book"))
        reads = member.club.reads.select_related("catalog_book").annotate(own_book_id=own_book_id)
        return Response(serializers.ClubReadSerializer(reads, many=True).data)

    @extend_schema(
        request=serializers.NewClubReadSerializer,
        responses={201: serializers.ClubReadSummarySerializer},
    )
    def post(self, request: Request, club_id: UUID) -> Response:
        admin = require_admin(get_user(request), club_id)
        fields = validate_input(serializers.NewClubReadSerializer, request.data)
        read = schedule.create_chosen_read(admin, **fields)
        return Response(serializers.ClubReadSummarySerializer(read).data, status.HTTP_201_CREATED)


class ReadView(APIView):
    @extend_schema(request=serializers.ClubReadDatesSerializer, responses={204: None})
    def put(self, request: Request, club_id: UUID, read_id: UUID) -> Response:
        read = get_managed_read(request, club_id, read_id)
        dates = validate_input(serializers.ClubReadDatesSerializer, request.data)
        schedule.move_read(read, **dates)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID, read_id: UUID) -> Response:
        schedule.delete_read(get_managed_read(request, club_id, read_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class OptInView(APIView):
    @extend_schema(request=serializers.ClubOptInSerializer, responses={204: None})
    def put(self, request: Request, club_id: UUID, read_id: UUID) -> Response:
        member = require_member(get_user(request), club_id)
        fields = validate_input(serializers.ClubOptInSerializer, request.data)
        schedule.opt_in(member, read_id, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID, read_id: UUID) -> Response:
        schedule.opt_out(require_member(get_user(request), club_id), read_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AcknowledgementView(APIView):
    @extend_schema(request=serializers.ClubAcknowledgementSerializer, responses={204: None})
    def put(self, request: Request, club_id: UUID, read_id: UUID) -> Response:
        """Record that the caller planned for, or declined, this end date of a followed read."""
        member = require_member(get_user(request), club_id)
        fields = validate_input(serializers.ClubAcknowledgementSerializer, request.data)
        member.opt_ins.filter(read=read_id).update(acknowledged_end_date=fields["end_date"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PaceView(APIView):
    @extend_schema(responses=serializers.ClubPaceSerializer)
    def get(self, request: Request, club_id: UUID, read_id: UUID) -> Response:
        figures = compute_pace(get_managed_read(request, club_id, read_id))
        return Response(serializers.ClubPaceSerializer({"figures": figures}).data)


class EventListView(APIView):
    @extend_schema(responses=serializers.ClubEventSerializer(many=True))
    def get(self, request: Request, club_id: UUID) -> Response:
        events = require_member(get_user(request), club_id).club.events.all()
        return Response(serializers.ClubEventSerializer(events, many=True).data)

    @extend_schema(
        request=serializers.ClubEventSerializer, responses={201: serializers.ClubEventSerializer}
    )
    def post(self, request: Request, club_id: UUID) -> Response:
        admin = require_admin(get_user(request), club_id)
        fields = validate_input(serializers.ClubEventSerializer, request.data)
        event = schedule.create_event(admin, **fields)
        return Response(serializers.ClubEventSerializer(event).data, status.HTTP_201_CREATED)


class EventView(APIView):
    @extend_schema(request=serializers.ClubEventSerializer, responses={204: None})
    def put(self, request: Request, club_id: UUID, event_id: UUID) -> Response:
        event = get_managed_event(request, club_id, event_id)
        fields = validate_input(serializers.ClubEventSerializer, request.data)
        schedule.update_event(event, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID, event_id: UUID) -> Response:
        schedule.delete_event(get_managed_event(request, club_id, event_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ScheduleView(APIView):
    @extend_schema(responses=serializers.ClubScheduleSerializer)
    def get(self, request: Request) -> Response:
        """Return the events of the caller's clubs and the reads followed, from a year ago on."""
        user = get_user(request)
        since = timezone.now() - SCHEDULE_HISTORY
        events = ClubEvent.objects.filter(club__members__user=user, starts_at__gte=since)
        opt_ins = ClubReadOptIn.objects.filter(member__user=user, read__end_date__gte=since.date())
        opt_ins = opt_ins.select_related("read__club", "read__catalog_book").order_by("read")
        data = {"events": events.select_related("club"), "followed_reads": opt_ins}
        return Response(serializers.ClubScheduleSerializer(data).data)
