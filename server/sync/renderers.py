import datetime
import json
from typing import Any
from uuid import UUID

from rest_framework.renderers import JSONRenderer

from sync.record_serializers import TIME_FORMAT


class RecordEncoder(json.JSONEncoder):
    """Formats values as the app does, so that a pulled record equals the pushed one."""

    def default(self, value: Any) -> Any:
        if isinstance(value, UUID):
            return str(value)
        if isinstance(value, datetime.datetime):
            return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")
        if isinstance(value, datetime.date):
            return value.isoformat()
        if isinstance(value, datetime.time):
            return value.strftime(TIME_FORMAT)
        return super().default(value)


class RecordRenderer(JSONRenderer):
    encoder_class = RecordEncoder
