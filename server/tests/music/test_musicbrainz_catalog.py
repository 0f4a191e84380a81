"""The adapter against a mock transport whose bodies have the shape of recorded responses."""

from unittest.mock import AsyncMock

import httpx
import pytest

from fanchant.adapters import music_catalog
from fanchant.adapters.music_catalog import MusicBrainzCatalog, MusicCatalogError, TrackListing


@pytest.fixture(autouse=True)
def sleep(monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr(music_catalog, "sleep", sleep)
    return sleep


def create_catalog(handle_request):
    return MusicBrainzCatalog(
        "https://music.example/ws/2",
        contact_email="support@fanchant.example",
        transport=httpx.MockTransport(handle_request),
    )


def build_release_group(group_id, overrides=None):
    defaults = {
        "id": group_id,
        "title": "Savage",
        "primary-type": "EP",
        "secondary-types": [],
        "first-release-date": "2021-10-05",
    }
    return defaults | (overrides or {})


def create_browse_catalog(release_groups):
    """Serve two release groups a page, whatever the requested limit."""

    def handle_request(request):
        offset = int(request.url.params["offset"])
        body = {
            "release-group-count": len(release_groups),
            "release-groups": release_groups[offset : offset + 2],
        }
        return httpx.Response(200, json=body)

    return create_catalog(handle_request)


def create_lookup_catalog(bodies):
    return create_catalog(lambda request: httpx.Response(200, json=bodies[request.url.path]))


async def test_browse_advances_by_the_received_count():
    catalog = create_browse_catalog([build_release_group(group_id) for group_id in "abcde"])

    albums = await catalog.list_albums("artist")

    assert [album.music_catalog_id for album in albums] == list("abcde")


async def test_each_request_waits_over_a_second(sleep):
    catalog = create_browse_catalog([build_release_group(group_id) for group_id in "abc"])

    await catalog.list_albums("artist")

    assert [call.args for call in sleep.await_args_list] == [(1.1,), (1.1,)]


@pytest.mark.parametrize("release_date", ["1989-12", "1991", ""])
async def test_partial_date_is_kept(release_date):
    catalog = create_browse_catalog(
        [build_release_group("a", {"first-release-date": release_date})]
    )

    [album] = await catalog.list_albums("artist")

    assert album.release_date == release_date


@pytest.mark.parametrize("overrides", [{"secondary-types": ["Remix"]}, {"primary-type": None}])
async def test_remixes_and_untyped_groups_are_skipped(overrides):
    catalog = create_browse_catalog([build_release_group("a", overrides)])

    assert await catalog.list_albums("artist") == []


async def test_user_agent_names_the_contact():
    user_agents = []

    def handle_request(request):
        user_agents.append(request.headers["User-Agent"])
        return httpx.Response(200, json={"release-group-count": 0, "release-groups": []})

    await create_catalog(handle_request).list_albums("artist")

    assert user_agents == ["Fanchant/1.0 ( support@fanchant.example )"]


async def test_tracks_come_from_every_disc_of_the_first_official_release():
    releases = [
        {"id": "undated", "status": "Official", "date": ""},
        {"id": "reissue", "status": "Official", "date": "2023"},
        {"id": "promotion", "status": "Promotion", "date": "2021-09-01"},
        {"id": "first", "status": "Official", "date": "2021-10-05"},
    ]
    media = [
        {"tracks": [{"title": "aenergy", "length": 146_600}]},
        {"tracks": [{"title": "Savage", "length": None}]},
    ]
    catalog = create_lookup_catalog(
        {
            "/ws/2/release-group/a": build_release_group("a", {"releases": releases}),
            "/ws/2/release/first": {"id": "first", "media": media},
        }
    )

    tracks = await catalog.list_tracks("a")

    assert tracks == [TrackListing("aenergy", 147), TrackListing("Savage", None)]


async def test_bootleg_has_no_tracks():
    group = build_release_group("a", {"releases": [{"id": "leak", "status": "Bootleg"}]})

    assert await create_lookup_catalog({"/ws/2/release-group/a": group}).list_tracks("a") == []


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(503, json={"error": "Your requests are exceeding the allowable rate limit"}),
        httpx.Response(200, text="<html>Maintenance</html>"),
    ],
)
async def test_unusable_response_raises_a_catalog_error(response):
    with pytest.raises(MusicCatalogError):
        await create_catalog(lambda _: response).list_albums("artist")


async def test_timeout_raises_a_catalog_error():
    def handle_request(_):
        raise httpx.ReadTimeout("timed out")

    with pytest.raises(MusicCatalogError, match="ReadTimeout"):
        await create_catalog(handle_request).list_albums("artist")
