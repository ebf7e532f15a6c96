import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

CLIENT_ID = "lintel-app"
RSA_KEY = RSAKey.generate_key(parameters={"kid": "first", "alg": "RS256"})


class DocumentHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        document = self.server.documents.get(self.path)
        self.send_response(200 if document else 404)
        self.end_headers()
        self.wfile.write(json.dumps(document).encode())


class ProviderStub(HTTPServer):
    """Serves a discovery document and a key set on loopback, and signs ID tokens."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), DocumentHandler)
        self.issuer = f"http://127.0.0.1:{self.server_port}"
        self.discovery_document = {"issuer": self.issuer, "jwks_uri": f"{self.issuer}/keys"}
        self.documents = {"/.well-known/openid-configuration": self.discovery_document}
        self.publish_key(RSA_KEY)

    def publish_key(self, key):
        self.documents["/keys"] = KeySet([key]).as_dict()

    def create_id_token(self, key=RSA_KEY, **overrides):
        """An override of None omits the claim."""
        defaults = {
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "email": "owner@example.com",
            "email_verified": True,
            "iat": int(time.time()),
            "exp": int(time.time()) + 300,
        }
        claims = {
            name: value for name, value in (defaults | overrides).items() if value is not None
        }
        return jwt.encode({"alg": key.alg, "kid": key.kid}, claims, key)
