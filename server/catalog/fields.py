from typing import Any

from django.db import models


class DerivedTextField(models.TextField):
    """A column that `save` and `bulk_create` fill from the model's `build_<name>` method."""

    def pre_save(self, model_instance: models.Model, add: bool) -> Any:
        value = getattr(model_instance, f"build_{self.attname}")()
        setattr(model_instance, self.attname, value)
        return value
