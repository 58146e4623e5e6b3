from accounts.models import User
from social.visibility import get_visible_books, get_visible_profiles
from uploads.models import Upload


def can_view_media(viewer: User, upload: Upload) -> bool:
    """Return whether `upload` is its owner's avatar or cover, on something that `viewer` sees."""
    if upload.purpose == Upload.Purpose.AVATAR:
        profiles = get_visible_profiles(viewer)
        return profiles.filter(user=upload.owner_id, avatar_media_id=upload.id).exists()
    if upload.purpose == Upload.Purpose.COVER:
        books = get_visible_books(viewer)
        return books.filter(user=upload.owner_id, cover_media_id=upload.id).exists()
    return False
