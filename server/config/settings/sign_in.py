"""Settings of the sign-in methods and of the links that open the app."""

import environ

_env = environ.Env()

MAGIC_LINK_LIFETIME_MINUTES = 15
MAGIC_LINKS_PER_ADDRESS_PER_HOUR: int = _env.int("MAGIC_LINKS_PER_ADDRESS_PER_HOUR", default=5)
MAGIC_LINKS_PER_IP_PER_HOUR: int = _env.int("MAGIC_LINKS_PER_IP_PER_HOUR", default=30)

# Only moderators have a password.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 15},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# The number of reverse proxies that append to X-Forwarded-For. Zero ignores forwarded headers.
TRUSTED_PROXY_COUNT: int = _env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None

# A provider without client ids is disabled.
GOOGLE_CLIENT_IDS: list[str] = _env.list("GOOGLE_CLIENT_IDS", default=[])
GOOGLE_JWKS_URL: str = _env.str(
    "GOOGLE_JWKS_URL", default="https://www.googleapis.com/oauth2/v3/certs"
)
APPLE_CLIENT_IDS: list[str] = _env.list("APPLE_CLIENT_IDS", default=[])
APPLE_API_URL: str = _env.str("APPLE_API_URL", default="https://appleid.apple.com")
APPLE_TEAM_ID: str = _env.str("APPLE_TEAM_ID", default="")
APPLE_KEY_ID: str = _env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY: str = _env.str("APPLE_PRIVATE_KEY", default="", multiline=True)

IOS_BUNDLE_ID: str = _env.str("IOS_BUNDLE_ID", default="app.pacemark")
ANDROID_PACKAGE_NAME: str = _env.str("ANDROID_PACKAGE_NAME", default="app.pacemark")
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = _env.list(
    "ANDROID_CERTIFICATE_FINGERPRINTS", default=[]
)
