from accounts.models import User
from uploads.models import Upload


def can_view_upload(viewer: User, upload: Upload) -> bool:
    return upload.owner_id == viewer.id
