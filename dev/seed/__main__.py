"""Fills an empty development database with the test accounts. A second run changes nothing."""

import django
from django.db import transaction

django.setup()

from dev.seed.annotations import seed_annotations  # noqa: E402
from dev.seed.catalog import seed_catalog  # noqa: E402
from dev.seed.clubs import seed_clubs  # noqa: E402
from dev.seed.library import assign_versions, seed_library  # noqa: E402
from dev.seed.social import seed_social  # noqa: E402

from accounts.models import User  # noqa: E402

DEMO_EMAIL = "demo@pacemark.test"
EMPTY_EMAIL = "empty@pacemark.test"

if not User.objects.filter(email=DEMO_EMAIL).exists():
    with transaction.atomic():
        User.objects.create_user(EMPTY_EMAIL)
        demo_user = User.objects.create_user(DEMO_EMAIL, "Robin Hale")
        seed_catalog()
        seed_library(demo_user)
        seed_annotations(demo_user)
        seed_social(demo_user)
        seed_clubs(demo_user)
        assign_versions(demo_user)
