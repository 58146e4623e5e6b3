"""The moderators' site. It registers published content only, and never a library model."""

from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.text import Truncator

from accounts.models import Profile, User
from catalog.models import CatalogBook
from moderation.models import Report
from moderation.services import uphold_report

admin.site.site_header = admin.site.site_title = "Pacemark moderation"
admin.site.site_url = None


class ModerationAdmin(admin.ModelAdmin):
    """Offers no deletion, whose confirmation page would list the related private rows."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


@admin.register(Report)
class ReportAdmin(ModerationAdmin):
    list_display = ("created_at", "status", "target_type", "reason", "get_summary")
    list_filter = ("status", "target_type", "reason")
    ordering = ("-created_at",)
    fields = readonly_fields = (
        "created_at",
        "status",
        "target_type",
        "target_id",
        "reason",
        "details",
        "get_content",
    )
    actions = ("uphold_reports", "dismiss_reports")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        return super().get_queryset(request).prefetch_related("target")

    @admin.display(description="Content")
    def get_content(self, report: Report) -> str:
        target = report.target
        if target is None or (isinstance(target, CatalogBook) and not target.is_listed):
            return "Removed"
        return "\n".join(filter(None, [str(target), getattr(target, "description", None)]))

    @admin.display(description="Content")
    def get_summary(self, report: Report) -> str:
        return Truncator(self.get_content(report)).chars(120)

    @admin.action(description="Uphold: remove the content", permissions=["change"])
    def uphold_reports(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        for report in reports:
            uphold_report(report)
        self.message_user(request, "The content was removed.")

    @admin.action(description="Dismiss", permissions=["change"])
    def dismiss_reports(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        reports.update(status=Report.Status.DISMISSED)
        self.message_user(request, "The reports were dismissed.")


@admin.register(CatalogBook)
class ListedEntryAdmin(ModerationAdmin):
    """Corrects listed entries. Unlisted ones come from private imports, so they are absent."""

    list_display = ("title", "authors", "isbn")
    search_fields = ("title", "isbn")
    fields = ("title", "authors", "isbn", "page_count", "chapter_count", "genre", "is_listed")

    def get_queryset(self, request: HttpRequest) -> QuerySet[CatalogBook]:
        return super().get_queryset(request).filter(is_listed=True)


@admin.register(Profile)
class SuspendedProfileAdmin(ModerationAdmin):
    """Lists the suspended readers, so that a moderator can reinstate them."""

    list_display = fields = readonly_fields = ("display_name", "created_at")
    actions = ("reinstate_readers",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Profile]:
        return super().get_queryset(request).filter(user__is_active=False)

    @admin.action(description="Reinstate", permissions=["change"])
    def reinstate_readers(self, request: HttpRequest, profiles: QuerySet[Profile]) -> None:
        User.objects.filter(profile__in=profiles).update(is_active=True)
        self.message_user(request, "The readers were reinstated.")
