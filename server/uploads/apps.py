from django.apps import AppConfig
from django.db.models.signals import post_delete


class UploadsConfig(AppConfig):
    name = "uploads"

    def ready(self) -> None:
        from uploads.cleanup import delete_file
        from uploads.models import Upload

        post_delete.connect(delete_file, sender=Upload)
