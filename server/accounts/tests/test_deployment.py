import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError


def test_production_settings_pass_the_deployment_checks():
    environment = {
        "DJANGO_SETTINGS_MODULE": "config.settings.base",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": "https://pacemark.example",
        "DATABASE_URL": "postgres:///unused",
        "EMAIL_URL": "smtp+tls://user:password@mail.example:587",
        "DEFAULT_FROM_EMAIL": "Pacemark <hello@pacemark.example>",
        "TRUSTED_PROXY_COUNT": "1",
    }
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    result = subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )
    assert result.returncode == 0, result.stderr


def test_a_moderator_needs_a_long_password():
    with pytest.raises(ValidationError):
        validate_password("moderator")
