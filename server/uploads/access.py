from accounts.models import User
from catalog import media_access as catalog
from polls import media_access as polls
from social import media_access as social
from uploads.models import Upload

# Annotation media stays private even when its id is attached to something public. A card is
# served by its own link.
SHAREABLE_PURPOSES = {Upload.Purpose.COVER, Upload.Purpose.AVATAR, Upload.Purpose.POLL}


def can_view_upload(viewer: User, upload: Upload) -> bool:
    if upload.owner_id == viewer.id:
        return True
    return upload.purpose in SHAREABLE_PURPOSES and any(
        area.can_view_media(viewer, upload) for area in (social, catalog, polls)
    )
