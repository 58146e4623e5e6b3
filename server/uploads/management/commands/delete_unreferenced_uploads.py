from typing import Any

from django.core.management.base import BaseCommand

from uploads.cleanup import delete_unreferenced_uploads


class Command(BaseCommand):
    help = "Delete the uploads that nothing refers to any more. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Deleted {delete_unreferenced_uploads()} uploads.")
