"""The kinds of content that can be reported. Each app registers its own in `AppConfig.ready`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Model

from accounts.models import User

FindVisible = Callable[[User, UUID], Model | None]
Remove = Callable[[Any], object]


@dataclass(frozen=True)
class ReportTarget:
    find_visible: FindVisible
    remove: Remove


REPORT_TARGETS: dict[str, ReportTarget] = {}


def register_report_target(
    name: str, find_visible: FindVisible, remove: Remove = lambda target: target.delete()
) -> None:
    """Accept reports of `name`. `remove` runs when a moderator upholds one."""
    REPORT_TARGETS[name] = ReportTarget(find_visible, remove)
