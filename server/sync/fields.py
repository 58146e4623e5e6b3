"""Serializer building blocks for records, which arrive without key conversion."""

import math
import re
from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

MAX_INTEGER = 2**31 - 1

# PostgreSQL stores neither NUL nor an unpaired surrogate; a JavaScript string can hold both.
_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def replace_unstorable_characters(text: str) -> str:
    return _UNSTORABLE_CHARACTER.sub("\ufffd", text)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSerializer(serializers.Serializer):
    # Converts the declared names only. The default parser would also rewrite custom field keys.
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            camel_case_name = convert_to_camel_case(name)
            if camel_case_name != name:
                field.source = name
            fields[camel_case_name] = field
        return fields


class VerbatimTextField(serializers.CharField):
    """Keeps whitespace, and replaces the characters that cannot be stored."""

    def __init__(self, *, allow_blank: bool = True, **options: Any) -> None:
        super().__init__(allow_blank=allow_blank, trim_whitespace=False, **options)

    def run_validation(self, data: Any = None) -> Any:
        if data is None and self.allow_null:
            return None
        if not isinstance(data, str):
            self.fail("invalid")
        if not data and not self.allow_blank:
            self.fail("blank")
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return replace_unstorable_characters(data)


class CountField(serializers.IntegerField):
    def __init__(self, *, min_value: int = 0, max_value: int = MAX_INTEGER, **options: Any) -> None:
        super().__init__(min_value=min_value, max_value=max_value, **options)


class UnvalidatedDictField(serializers.DictField):
    def run_child_validation(self, data: Mapping[str, Any]) -> dict[str, Any]:
        return dict(data)


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value
