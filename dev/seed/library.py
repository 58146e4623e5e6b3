from accounts.models import User


def seed_library(demo_user: User) -> None:
    pass


def assign_versions(demo_user: User) -> None:
    pass
