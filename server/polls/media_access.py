from accounts.models import User
from polls.models import Poll
from uploads.models import Upload


def can_view_media(viewer: User, upload: Upload) -> bool:
    """Whether the owner of `upload` made it an option of a poll that `viewer` can see."""
    polls = Poll.objects.filter(owner=upload.owner_id, options__image_media_id=upload.id)
    return polls.visible_to(viewer).exists()
