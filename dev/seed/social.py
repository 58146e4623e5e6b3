from accounts.models import User


def seed_social(demo_user: User) -> None:
    pass
