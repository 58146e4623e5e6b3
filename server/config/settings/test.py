"""Settings for pytest and the static checks."""

import os
import tempfile

os.environ.setdefault("SECRET_KEY", "test-secret-key-that-is-long-enough-for-hs256")
os.environ.setdefault("DATABASE_URL", "postgres:///pacemark")
os.environ["PUBLIC_URL"] = "http://testserver"
os.environ["EMAIL_URL"] = "smtp://127.0.0.1:25"
os.environ["DEFAULT_FROM_EMAIL"] = "Pacemark <hello@pacemark.test>"
os.environ["MEDIA_ROOT"] = os.path.join(tempfile.gettempdir(), f"pacemark-media-{os.getpid()}")

from config.settings.base import *  # noqa: F403

STATIC_ROOT = None  # type: ignore[assignment]

# A name per process lets several test runs share one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"test_pacemark_{os.getpid()}"}  # noqa: F405
