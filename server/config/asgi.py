import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.base")

django_application = get_asgi_application()

# The handlers import models, which requires the app registry that the line above loads.
from core.request_guard import RequestGuard  # noqa: E402
from realtime.handlers import create_application  # noqa: E402

application = create_application(RequestGuard(django_application))
