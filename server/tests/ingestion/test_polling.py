from datetime import timedelta

import httpx
import pytest
from sqlmodel import select, update

from fanchant.features.ingestion.service import get_retry_delay
from fanchant.features.ingestion.tasks import ingest_due_sources
from fanchant.jobs import run_job
from fanchant.models.content import ContentItem
from fanchant.models.sources import Source
from tests.factories import count_rows, create_missing_artists
from tests.fixtures.application import NOW
from tests.ingestion.feeds import build_item, build_rss, create_source


@pytest.fixture(autouse=True)
async def artists(session):
    await create_missing_artists(session, ["aespa", "bts", "ateez", "entertainment"])


@pytest.fixture
def publish_feed(session, network):
    async def publish_feed(*items, host="news.example", **source_fields):
        network.set_response(host, text=build_rss(*items))
        return await create_source(session, host, **source_fields)

    return publish_feed


@pytest.fixture
def run_ingestion(runtime, clock):
    """Run the job, then advance the clock to the next run."""

    async def run_ingestion():
        await run_job(runtime, ingest_due_sources)
        clock.advance(minutes=15)

    return run_ingestion


async def get_only_item(session):
    session.expire_all()
    return (await session.exec(select(ContentItem))).one()


def raise_timeout(request):
    raise httpx.ReadTimeout("timed out")


def raise_unexpected_error(request):
    raise RuntimeError("unexpected")


async def test_entry_appears_in_its_artists_feed(publish_feed, run_ingestion, guest_client):
    await publish_feed(build_item(title="BTS announce a tour"))

    await run_ingestion()

    page = (await guest_client.get("/feed", params={"artists": "bts"})).json()
    assert [item["title"] for item in page["items"]] == ["BTS announce a tour"]


async def test_hashtags_come_from_artists_categories_and_text(publish_feed, run_ingestion, session):
    await publish_feed(
        build_item("<category>World Tour</category>", title="BTS return", body="#보라해")
    )

    await run_ingestion()

    assert (await get_only_item(session)).hashtags == ["bts", "worldtour", "보라해"]


async def test_entry_without_an_artist_is_entertainment(publish_feed, run_ingestion, session):
    await publish_feed(build_item(title="A new drama starts"))

    await run_ingestion()

    assert (await get_only_item(session)).artist_ids == ["entertainment"]


async def test_source_can_drop_entries_without_an_artist(publish_feed, run_ingestion, session):
    await publish_feed(build_item(title="A new drama starts"), drops_untagged_entries=True)

    await run_ingestion()

    assert await count_rows(session, ContentItem) == 0


async def test_spellings_of_one_url_are_one_item(publish_feed, run_ingestion, session):
    links = [
        "http://news.example/a?id=1&utm_source=x",
        "https://news.example/a?id=1",
        "https://news.example/a?id=2",
    ]
    await publish_feed(*(build_item(link=link) for link in links))

    await run_ingestion()

    assert await count_rows(session, ContentItem) == 2


async def test_video_from_three_sources_has_all_their_artists(publish_feed, run_ingestion, session):
    link_by_artist_id = {
        "aespa": "https://www.youtube.com/watch?v=abcDEF12345",
        "ateez": "https://www.youtube.com/shorts/abcDEF12345",
        "bts": "https://youtu.be/abcDEF12345",
    }
    for artist_id, link in link_by_artist_id.items():
        await publish_feed(build_item(link=link), host=f"{artist_id}.example", artist_id=artist_id)

    await run_ingestion()

    assert sorted((await get_only_item(session)).artist_ids) == ["aespa", "ateez", "bts"]


async def test_undated_entry_keeps_its_first_seen_time(publish_feed, run_ingestion, session):
    await publish_feed(build_item())
    await run_ingestion()

    await run_ingestion()

    assert (await get_only_item(session)).published_at == NOW


async def test_corrected_headline_moves_the_item_to_its_artist(
    publish_feed, run_ingestion, network, guest_client
):
    await publish_feed(build_item(title="A group returns"))
    await run_ingestion()
    network.set_response("news.example", text=build_rss(build_item(title="BTS return")))

    await run_ingestion()

    [item] = (await guest_client.get("/feed", params={"artists": "bts"})).json()["items"]
    assert (item["title"], item["artistIds"]) == ("BTS return", ["bts"])


async def test_reingestion_keeps_an_editors_tags(
    publish_feed, run_ingestion, session, editor_client
):
    await publish_feed(build_item(title="BTS return"))
    await run_ingestion()
    item_id = (await get_only_item(session)).id
    await editor_client.put(f"/editor/content/{item_id}/artists", json={"artistIds": ["aespa"]})

    await run_ingestion()

    assert (await get_only_item(session)).artist_ids == ["aespa"]


async def test_hidden_item_stays_hidden(publish_feed, run_ingestion, session, editor_client):
    await publish_feed(build_item())
    await run_ingestion()
    await editor_client.post(f"/editor/content/{(await get_only_item(session)).id}/hide")

    await run_ingestion()

    assert (await get_only_item(session)).status == "hidden"


async def test_new_items_queue_a_score_snapshot(publish_feed, run_ingestion, adapters):
    await publish_feed(build_item())

    await run_ingestion()

    assert adapters.job_queue.job_names == ["snapshot_trend_scores"]


async def test_unchanged_source_costs_one_conditional_request(session, network, run_ingestion):
    validators = {"ETag": '"v1"', "Last-Modified": "Fri, 08 Jan 2027 09:00:00 GMT"}
    network.set_response("news.example", text=build_rss(), headers=validators)
    await create_source(session)
    await run_ingestion()
    network.set_response("news.example", 304)
    await run_ingestion()
    network.requests.clear()

    await run_ingestion()

    [request] = network.requests
    assert request.headers["If-None-Match"] == validators["ETag"]
    assert request.headers["If-Modified-Since"] == validators["Last-Modified"]


async def test_feed_is_discarded_when_its_source_changes_during_the_fetch(
    session, network, run_ingestion
):
    async def rename_source_and_respond(request):
        await session.exec(update(Source).values(name="New name"))
        return httpx.Response(200, text=build_rss(build_item()))

    network.handler_by_host["news.example"] = rename_source_and_respond
    await create_source(session)

    await run_ingestion()

    assert await count_rows(session, ContentItem) == 0


async def test_paused_source_is_not_fetched(publish_feed, run_ingestion, network):
    await publish_feed(is_paused=True)

    await run_ingestion()

    assert network.requests == []


@pytest.mark.parametrize(
    ("handler", "expected_code"),
    [
        (raise_timeout, "source_timeout"),
        (raise_unexpected_error, "source_internal_error"),
        (lambda _: httpx.Response(200, html="<html></html>"), "source_not_a_feed"),
        (lambda _: httpx.Response(404), "source_not_found"),
    ],
)
async def test_failure_is_recorded_while_other_sources_ingest(
    publish_feed, run_ingestion, session, network, handler, expected_code
):
    network.handler_by_host["broken.example"] = handler
    source = await create_source(session, "broken.example")
    await publish_feed(build_item())

    await run_ingestion()

    assert (await session.get(Source, source.id)).last_error_code == expected_code
    assert await count_rows(session, ContentItem) == 1


async def test_failing_source_is_retried_with_backoff(session, network, run_ingestion):
    network.set_response("news.example", 404)
    await create_source(session)
    request_counts = []

    for _ in range(8):
        await run_ingestion()
        request_counts.append(len(network.requests))

    assert request_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_source_that_fails_for_days_is_retried_every_six_hours():
    assert get_retry_delay(failure_count=500) == timedelta(hours=6)


async def test_success_clears_the_failure(publish_feed, run_ingestion, session):
    source = await publish_feed(failure_count=9, last_error="status=404")

    await run_ingestion()

    source = await session.get(Source, source.id)
    assert (source.failure_count, source.last_error, source.last_success_at) == (0, None, NOW)
