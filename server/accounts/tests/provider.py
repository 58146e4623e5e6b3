"""An identity provider on loopback, with the endpoints that the server calls."""

import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

KEY_ID = "test-key"
NONCE = "raw-nonce"
REFRESH_TOKEN = "refresh-token"
SIGNING_KEY = rsa.generate_private_key(65537, 2048)
CLAIMS_BY_PROVIDER = {
    "google": {"iss": "https://accounts.google.com", "aud": "google-client", "name": "Ada Byron"},
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": "app.pacemark",
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    },
}


def sign_id_token(provider, signing_key=SIGNING_KEY, **overrides):
    """An override of None removes the claim."""
    now = int(time.time())
    claims = {
        "sub": "subject",
        "iat": now,
        "exp": now + 600,
        "email": "ada@gmail.com",
        "email_verified": True,
        **CLAIMS_BY_PROVIDER[provider],
        **overrides,
    }
    payload = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(payload, jwt.Key.load(signing_key, "RS256"), "RS256", {"kid": KEY_ID})


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        public_key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.send_json({"keys": [{**public_key, "kid": KEY_ID, "alg": "RS256"}]})

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.forms_by_path[self.path] = dict(parse_qsl(body))
        self.send_json({"refresh_token": REFRESH_TOKEN})

    def send_json(self, body):
        self.send_response(500 if self.path in self.server.failing_paths else 200)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *args):
        pass


class ProviderServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.forms_by_path = {}
        self.failing_paths = set()
