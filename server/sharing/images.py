"""The uploads behind a link. An id counts only if whoever attached it may publish the file."""

from accounts.models import Profile
from catalog.media_access import can_view_media as is_catalog_cover
from library.models import UserBook
from uploads.models import Upload


def find_cover(book: UserBook) -> Upload | None:
    if book.cover_media_id is None:
        return None
    cover = Upload.objects.filter(id=book.cover_media_id, purpose=Upload.Purpose.COVER).first()
    if cover and (cover.owner_id == book.user_id or is_catalog_cover(book.user, cover)):
        return cover
    return None


def find_avatar(profile: Profile) -> Upload | None:
    if profile.avatar_media_id is None:
        return None
    return Upload.objects.filter(
        id=profile.avatar_media_id, owner=profile.user_id, purpose=Upload.Purpose.AVATAR
    ).first()
