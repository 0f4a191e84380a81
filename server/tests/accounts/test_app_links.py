import pytest

from tests.requests import get_json

ANDROID_PATH = "/.well-known/assetlinks.json"
APPLE_PATH = "/.well-known/apple-app-site-association"


async def test_android_association_names_the_package_and_certificates(guest_client, settings):
    settings.android_certificate_fingerprints = ["AA:BB"]

    [statement] = await get_json(guest_client, ANDROID_PATH)

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.fanchant",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


async def test_apple_association_claims_shared_links(guest_client, settings):
    settings.apple_team_id = "TEAM123456"

    association = await get_json(guest_client, APPLE_PATH)

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.fanchant"], "components": [{"/": "/open/*"}]}
    ]


@pytest.mark.parametrize("path", [ANDROID_PATH, APPLE_PATH])
async def test_unconfigured_association_returns_404(guest_client, path):
    assert (await guest_client.get(path)).status_code == 404


async def test_shared_link_page_links_to_the_app(guest_client):
    response = await guest_client.get("/open/hashtags/뷔")

    assert 'href="fanchant://hashtags/%EB%B7%94"' in response.text


async def test_shared_link_page_escapes_the_path(guest_client):
    response = await guest_client.get('/open/"><b>')

    assert 'href="fanchant://%22%3E%3Cb%3E"' in response.text


async def test_sign_in_callback_page_does_not_forward_the_code(guest_client):
    response = await guest_client.get("/auth/callback", params={"code": "granted-code"})

    assert response.status_code == 200
    assert "granted-code" not in response.text
