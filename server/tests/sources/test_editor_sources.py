import pytest

from tests.fixtures.application import NOW
from tests.ingestion.feeds import FEED_URL, create_source

SOURCE_BODY = {"url": FEED_URL, "name": "Sample Wire", "sourceType": "news"}


async def list_names(editor_client, **params):
    response = await editor_client.get("/editor/sources", params=params)
    return [source["name"] for source in response.json()["items"]]


async def test_new_source_is_fetched_at_once(editor_client, adapters):
    await editor_client.post("/editor/sources", json=SOURCE_BODY)

    assert adapters.job_queue.job_names == ["ingest_due_sources"]


async def test_duplicate_address_returns_409(editor_client):
    await editor_client.post("/editor/sources", json=SOURCE_BODY)

    response = await editor_client.post("/editor/sources", json=SOURCE_BODY)

    assert (response.status_code, response.json()["code"]) == (409, "source_exists")


@pytest.mark.parametrize(
    "fields",
    [
        {"url": "javascript:alert(1)"},
        {"name": " "},
        {"sourceType": "editorial"},
        {"timeZone": "Seoul"},
    ],
)
async def test_invalid_field_returns_422(editor_client, fields):
    response = await editor_client.post("/editor/sources", json=SOURCE_BODY | fields)

    assert response.status_code == 422


async def test_unknown_artist_returns_404(editor_client):
    response = await editor_client.post(
        "/editor/sources", json=SOURCE_BODY | {"artistId": "nobody"}
    )

    assert response.status_code == 404


async def test_youtube_source_ignores_engagement_by_default(editor_client):
    url = "https://www.youtube.com/feeds/videos.xml?channel_id=UC1"

    response = await editor_client.post("/editor/sources", json=SOURCE_BODY | {"url": url})

    assert response.json()["ignoresEngagement"] is True


async def test_list_is_alphabetical_in_any_case(editor_client, session):
    for name in ("TWICE", "aespa", "BTS"):
        await create_source(session, f"{name}.example", name=name)

    assert await list_names(editor_client) == ["aespa", "BTS", "TWICE"]


@pytest.mark.parametrize("status", ["pending", "active", "failing", "paused"])
async def test_list_filters_by_status(editor_client, session, status):
    await create_source(session, "a.example", name="pending")
    await create_source(session, "b.example", name="active", last_success_at=NOW)
    await create_source(session, "c.example", name="failing", failure_count=1)
    await create_source(session, "d.example", name="paused", failure_count=1, is_paused=True)

    assert await list_names(editor_client, status=status) == [status]


async def test_search_text_is_literal(editor_client, session):
    await create_source(session, "a.example", name="100% K-pop")
    await create_source(session, "b.example", name="Sample Wire")

    assert await list_names(editor_client, query="%") == ["100% K-pop"]


async def test_source_can_be_paused(editor_client, session):
    source = await create_source(session)

    response = await editor_client.put(
        f"/editor/sources/{source.id}", json=SOURCE_BODY | {"isPaused": True}
    )

    assert response.json()["status"] == "paused"


async def test_saving_a_failing_source_ends_its_backoff(editor_client, session):
    source = await create_source(session, failure_count=9, next_fetch_at=NOW.replace(hour=18))

    response = await editor_client.put(f"/editor/sources/{source.id}", json=SOURCE_BODY)

    assert response.json()["nextFetchAt"] is None


async def test_deleted_source_is_not_listed(editor_client, session):
    source = await create_source(session)

    await editor_client.delete(f"/editor/sources/{source.id}")

    assert await list_names(editor_client) == []


async def test_deleted_source_cannot_be_edited(editor_client, session):
    source = await create_source(session)
    await editor_client.delete(f"/editor/sources/{source.id}")

    response = await editor_client.put(f"/editor/sources/{source.id}", json=SOURCE_BODY)

    assert response.status_code == 404


async def test_address_of_a_deleted_source_is_available_at_once(editor_client, session):
    source = await create_source(session, url=FEED_URL)
    await editor_client.delete(f"/editor/sources/{source.id}")

    response = await editor_client.post("/editor/sources", json=SOURCE_BODY)

    assert response.status_code == 201
