import dataclasses

import pytest
from requests.adapters import HTTPAdapter

from fanchant.models.users import User
from fanchant.production import create_production_adapters
from tests.accounts.fake_google import FakeGoogle, generate_private_key, sign_id_token
from tests.factories import count_rows
from tests.requests import get_error

GRANT = {"code": "granted-code", "codeVerifier": "verifier"}


@pytest.fixture(autouse=True)
def google(monkeypatch):
    google = FakeGoogle()

    def send_request(adapter, request, *_arguments, **_options):
        return adapter.build_response(request, google.answer_request(request))

    monkeypatch.setattr(HTTPAdapter, "send", send_request)
    return google


@pytest.fixture
def adapters(adapters, production_settings):
    identity_provider = create_production_adapters(production_settings).identity_provider
    return dataclasses.replace(adapters, identity_provider=identity_provider)


async def post_id_token(client, id_token):
    return await client.post("/auth/session", json={"idToken": id_token})


@pytest.mark.parametrize("audience", ["ios-client", "web-client"])
async def test_valid_token_signs_in(guest_client, audience):
    response = await post_id_token(guest_client, sign_id_token(aud=audience))

    assert response.status_code == 200


@pytest.mark.parametrize(
    "id_token",
    [
        pytest.param(sign_id_token(iat=1_000, exp=2_000), id="expired"),
        pytest.param(sign_id_token(aud="another-app"), id="wrong audience"),
        pytest.param(sign_id_token(iss="https://issuer.example"), id="wrong issuer"),
        pytest.param(sign_id_token(generate_private_key()), id="wrong signature"),
        pytest.param("a.b.c", id="malformed"),
        pytest.param("dev:fan1", id="test login"),
    ],
)
async def test_invalid_token_returns_401(guest_client, id_token):
    response = await post_id_token(guest_client, id_token)

    assert get_error(response) == (401, "sign_in_rejected")


async def test_both_issuer_spellings_are_one_account(guest_client, session):
    await post_id_token(guest_client, sign_id_token(iss="https://accounts.google.com"))

    response = await post_id_token(guest_client, sign_id_token(iss="accounts.google.com"))

    assert response.status_code == 200
    assert await count_rows(session, User) == 1


async def test_certificates_are_cached(guest_client, google):
    await post_id_token(guest_client, sign_id_token())

    await post_id_token(guest_client, sign_id_token())

    assert google.certificate_download_count == 1


async def test_sign_in_returns_503_when_the_provider_is_unreachable(guest_client, google):
    google.is_reachable = False

    response = await post_id_token(guest_client, sign_id_token())

    assert get_error(response) == (503, "identity_provider_unavailable")


async def test_code_exchange_returns_the_id_token(guest_client):
    response = await guest_client.post("/auth/code-exchange", json=GRANT)

    assert response.json() == {"idToken": "issued-id-token"}


async def test_code_exchange_adds_the_secret_and_the_redirect_uri(guest_client, google):
    await guest_client.post("/auth/code-exchange", json=GRANT)

    assert google.token_forms == [
        {
            "grant_type": "authorization_code",
            "client_id": "web-client",
            "client_secret": "web-secret",
            "code": "granted-code",
            "code_verifier": "verifier",
            "redirect_uri": "http://testserver/auth/callback",
        }
    ]


async def test_rejected_code_returns_401(guest_client, google):
    google.token_response = (400, {"error": "invalid_grant"})

    response = await guest_client.post("/auth/code-exchange", json=GRANT)

    assert get_error(response) == (401, "sign_in_rejected")


async def test_code_exchange_returns_503_when_the_provider_fails(guest_client, google):
    google.token_response = (500, {"error": "internal_failure"})

    response = await guest_client.post("/auth/code-exchange", json=GRANT)

    assert get_error(response) == (503, "identity_provider_unavailable")


async def test_code_exchange_returns_503_when_the_provider_is_unreachable(guest_client, google):
    google.is_reachable = False

    response = await guest_client.post("/auth/code-exchange", json=GRANT)

    assert get_error(response) == (503, "identity_provider_unavailable")
