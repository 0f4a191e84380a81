from datetime import timedelta

import pytest

from tests.factories import create_missing_artists
from tests.fixtures.application import NOW
from tests.requests import list_items

FIELDS = {
    "artistId": "twice",
    "text": "Presale opens on Friday",
    "pinnedUntil": (NOW + timedelta(days=1)).isoformat(),
}


@pytest.fixture
async def announcement(editor_client, session):
    await create_missing_artists(session, ["twice", "bts"])
    return (await editor_client.post("/editor/announcements", json=FIELDS)).json()


async def list_texts(client, path="/announcements"):
    return [item["text"] for item in await list_items(client, path)]


async def test_guest_sees_a_pinned_announcement(guest_client, announcement):
    assert await list_texts(guest_client) == [FIELDS["text"]]


async def test_announcement_expires_at_pinned_until(guest_client, announcement, clock):
    clock.advance(days=1)

    assert await list_texts(guest_client) == []


async def test_editor_still_sees_an_expired_announcement(editor_client, announcement, clock):
    clock.advance(days=1)

    assert await list_texts(editor_client, "/editor/announcements") == [FIELDS["text"]]


async def test_artist_filter_leaves_out_other_artists(guest_client, announcement):
    assert await list_texts(guest_client, "/announcements?artistId=bts") == []


async def test_update_changes_the_text(editor_client, guest_client, announcement):
    await editor_client.put(
        f"/editor/announcements/{announcement['id']}", json=FIELDS | {"text": "Sold out"}
    )

    assert await list_texts(guest_client) == ["Sold out"]


async def test_deleted_announcement_is_not_listed(editor_client, guest_client, announcement):
    await editor_client.delete(f"/editor/announcements/{announcement['id']}")

    assert await list_texts(guest_client) == []


async def test_unknown_artist_returns_404(editor_client):
    response = await editor_client.post("/editor/announcements", json=FIELDS)

    assert response.status_code == 404
