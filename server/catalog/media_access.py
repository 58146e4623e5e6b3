from accounts.models import User
from catalog.models import CatalogBook
from uploads.models import Upload


def can_view_media(viewer: User, upload: Upload) -> bool:
    """Every signed-in reader may see the cover that the creator of a listed entry attached."""
    entries = CatalogBook.objects.filter_listed()
    return entries.filter(cover_media_id=upload.id, created_by_id=upload.owner_id).exists()
