from accounts.models import User


def seed_clubs(demo_user: User) -> None:
    pass
