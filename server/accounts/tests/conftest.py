from threading import Thread

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from accounts.tests.provider import ProviderServer


@pytest.fixture
def provider_server(settings):
    """Starts a provider on loopback and points both providers' settings at it."""
    client_key = ec.generate_private_key(ec.SECP256R1())
    with ProviderServer() as server:
        server.client_public_key = client_key.public_key()
        settings.GOOGLE_CLIENT_IDS = ["google-client"]
        settings.GOOGLE_JWKS_URL = f"{server.url}/certs"
        settings.APPLE_CLIENT_IDS = ["app.pacemark", "app.pacemark.android"]
        settings.APPLE_API_URL = server.url
        settings.APPLE_TEAM_ID = "TEAM"
        settings.APPLE_KEY_ID = "KEY"
        settings.APPLE_PRIVATE_KEY = client_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode()
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()
