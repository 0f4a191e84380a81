"""Google's certificate and token endpoints, with a key that the tests generate."""

import io
import json
import time
from urllib.parse import parse_qsl

import requests
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth import crypt, jwt
from urllib3 import HTTPResponse

from fanchant.adapters.identity import GOOGLE_ISSUER, GOOGLE_TOKEN_URL

KEY_ID = "test-key"


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65_537, key_size=2_048)


PRIVATE_KEY = generate_private_key()
PUBLIC_KEY_PEM = PRIVATE_KEY.public_key().public_bytes(
    Encoding.PEM, PublicFormat.SubjectPublicKeyInfo
)


def sign_id_token(private_key=PRIVATE_KEY, **claims):
    issued_at = int(time.time())
    defaults = {
        "iss": GOOGLE_ISSUER,
        "aud": "ios-client",
        "sub": "1001",
        "iat": issued_at,
        "exp": issued_at + 3_600,
    }
    return jwt.encode(crypt.RSASigner(private_key, KEY_ID), defaults | claims).decode()


class FakeGoogle:
    def __init__(self):
        self.is_reachable = True
        self.certificate_download_count = 0
        self.token_forms = []
        self.token_response = (200, {"id_token": "issued-id-token"})

    def answer_request(self, request):
        if not self.is_reachable:
            raise requests.ConnectionError
        if request.url == GOOGLE_TOKEN_URL:
            self.token_forms.append(dict(parse_qsl(request.body)))
            return build_raw_response(*self.token_response)
        self.certificate_download_count += 1
        return build_raw_response(200, {KEY_ID: PUBLIC_KEY_PEM.decode()})


class ResponseBody(io.BytesIO):
    """Closes at its end, as the body of an http.client response does."""

    def read(self, size=-1):
        data = super().read(size)
        if self.tell() == len(self.getvalue()):
            self.close()
        return data


def build_raw_response(status, body):
    headers = {
        "Cache-Control": "public, max-age=3600",
        "Date": time.strftime("%a, %d %b %Y %H:%M:%S GMT", time.gmtime()),
    }
    return HTTPResponse(
        ResponseBody(json.dumps(body).encode()), headers, status, preload_content=False
    )
