import asyncio
from dataclasses import dataclass
from functools import partial
from typing import Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from fanchant.errors import UnauthenticatedError, UnavailableError
from fanchant.settings import ProductionSettings

GOOGLE_ISSUER = "https://accounts.google.com"
GOOGLE_TOKEN_URL = "https://oauth2.googleapis.com/token"
TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class SignInRejectedError(UnauthenticatedError):
    code = "sign_in_rejected"


class IdentityProviderUnavailableError(UnavailableError):
    code = "identity_provider_unavailable"


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str


class IdentityProvider(Protocol):
    """Both methods raise SignInRejectedError or IdentityProviderUnavailableError."""

    async def verify_id_token(self, id_token: str) -> Identity: ...

    async def exchange_code(self, *, code: str, code_verifier: str, redirect_uri: str) -> str:
        """Return the ID token for an authorization code of the web client."""


class GoogleIdentityProvider:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings
        # Keeps Google's certificates for as long as their Cache-Control header allows.
        self.http_session = CacheControl(requests.Session())
        # A Request closes its session when it is garbage-collected, so there is only one.
        self.request_certificates = partial(Request(self.http_session), timeout=TIMEOUT_SECONDS)

    async def verify_id_token(self, id_token: str) -> Identity:
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token,
                id_token,
                self.request_certificates,
                audience=[self.settings.google_ios_client_id, self.settings.google_web_client_id],
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise IdentityProviderUnavailableError("the certificate download failed") from error
        except (GoogleAuthError, ValueError) as error:
            raise SignInRejectedError("idToken failed verification") from error
        # Google writes its issuer with or without the scheme, and both mean the same account.
        return Identity(issuer=GOOGLE_ISSUER, subject=claims["sub"])

    async def exchange_code(self, *, code: str, code_verifier: str, redirect_uri: str) -> str:
        form = {
            "grant_type": "authorization_code",
            "client_id": self.settings.google_web_client_id,
            "client_secret": self.settings.google_web_client_secret.get_secret_value(),
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": redirect_uri,
        }
        try:
            response = await asyncio.to_thread(
                self.http_session.post, GOOGLE_TOKEN_URL, data=form, timeout=TIMEOUT_SECONDS
            )
            # 400 is the answer to an invalid, used or expired code.
            if response.status_code != requests.codes.bad_request:
                response.raise_for_status()
            id_token: str | None = response.json().get("id_token")
        except requests.RequestException as error:
            raise IdentityProviderUnavailableError("the token request failed") from error
        if id_token is None:
            raise SignInRejectedError("the provider issued no ID token for code and codeVerifier")
        return id_token
