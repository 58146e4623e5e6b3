from accounts.models import User


def seed_annotations(demo_user: User) -> None:
    pass
