from uuid import UUID

from django.contrib.contenttypes.models import ContentType
from django.db import transaction
from django.http import Http404

from accounts.models import Profile, User
from moderation.models import Report
from moderation.targets import REPORT_TARGETS
from reviews.models import Review


def submit_report(user: User, target_type: str, target_id: UUID, reason: str, details: str) -> None:
    """Store the report. A second one of the same target replaces the first and reopens it."""
    target = REPORT_TARGETS[target_type].find_visible(user, target_id)
    if target is None:
        raise Http404
    Report.objects.update_or_create(
        reporter=user,
        target_type=target_type,
        target_id=target_id,
        defaults={
            "content_type": ContentType.objects.get_for_model(target),
            "reported_user_id": target.user_id if isinstance(target, Review | Profile) else None,
            "reason": reason,
            "details": details,
            "status": Report.Status.OPEN,
        },
    )


@transaction.atomic
def uphold_report(report: Report) -> None:
    """Remove the target and close every report of it."""
    reports = Report.objects.filter(target_type=report.target_type, target_id=report.target_id)
    reports.update(status=Report.Status.UPHELD)
    if report.target is not None:
        REPORT_TARGETS[report.target_type].remove(report.target)
