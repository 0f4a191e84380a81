from sqlmodel import update

from fanchant.application import MAXIMUM_BODY_BYTES
from fanchant.models.users import User, UserRole


async def test_health_returns_200(guest_client):
    response = await guest_client.get("/health")

    assert response.status_code == 200


async def test_unknown_path_returns_an_error_code(guest_client):
    response = await guest_client.get("/unknown")

    assert response.json()["code"] == "not_found"


async def test_oversized_body_returns_413(editor_client):
    body = {"term": "a" * MAXIMUM_BODY_BYTES}

    response = await editor_client.post("/editor/blocked-terms", json=body)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


async def test_malformed_cursor_returns_422(editor_client):
    response = await editor_client.get("/editor/audit-log", params={"cursor": "한"})

    assert response.status_code == 422


async def test_expired_session_returns_401(editor_client, clock):
    clock.advance(days=30)

    response = await editor_client.get("/editor/audit-log")

    assert response.status_code == 401


async def test_role_is_read_on_every_request(editor_client, session):
    await session.exec(update(User).values(role=UserRole.FAN))

    response = await editor_client.get("/editor/audit-log")

    assert response.status_code == 403
