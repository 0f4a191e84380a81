import pytest
from sqlmodel import update

from fanchant.features.content.service import rebuild_artist_links
from fanchant.features.music.tasks import recognize_music_videos
from fanchant.features.music.video_titles import find_song_title
from fanchant.models.content import ContentItem, ContentStatus, MediaKind
from fanchant.models.sources import SourceType
from tests.factories import create_content_item
from tests.fixtures.application import NOW
from tests.music.factories import create_music_video
from tests.music.requests import list_music_videos


async def create_upload(session, **fields):
    defaults = {
        "title": 'TWICE "FANCY" M/V',
        "source_type": SourceType.OFFICIAL,
        "media_kind": MediaKind.VIDEO,
        "embed_url": "https://video.example/embed/abc123?playsinline=1",
    }
    return await create_content_item(session, **defaults | fields)


@pytest.mark.parametrize(
    ("video_title", "expected"),
    [
        ('TWICE "CHEER UP" M/V', "CHEER UP"),
        ("aespa 에스파 'Life's Too Short' MV", "Life's Too Short"),
        ("FIFTY FIFTY - ‘Lovin' Me’ Official MV", "Lovin' Me"),
        ("[MV] HyunA(현아) _ Lip & Hip", "Lip & Hip"),
        ("XG - SHOOTING STAR (Official Music Video)", "SHOOTING STAR"),
        ("TWS (투어스) 'Countdown!' Official MV", "Countdown!"),
    ],
)
def test_music_video_title_gives_its_song(video_title, expected):
    assert find_song_title(video_title) == expected


@pytest.mark.parametrize(
    "video_title",
    [
        'TWICE "FANCY" M/V TEASER 2',
        "ITZY 'GOLD' MV Reaction",
        "IVE 'I AM' MV Behind The Scenes",
        "BTS 'Butter' MV Shooting",
        "아이유 '라일락' 뮤직비디오 비하인드",
        'TWICE "FANCY" Dance Practice Video',
        "Road to MVP",
    ],
)
def test_other_video_title_gives_no_song(video_title):
    assert find_song_title(video_title) is None


async def test_official_upload_is_listed_once_after_two_runs(guest_client, session, runtime):
    await create_upload(session)

    await recognize_music_videos(runtime, NOW)
    await recognize_music_videos(runtime, NOW)

    assert [video["title"] for video in await list_music_videos(guest_client)] == ["FANCY"]


@pytest.mark.parametrize(
    ("title", "expected_artist_ids"),
    [
        ('NAYEON "POP!" M/V', ["nayeon"]),
        ("Na Yeon - Think Twice (Official Video)", ["nayeon"]),
        ('TWICE "FANCY" M/V', ["twice"]),
        ('"FANCY" M/V', ["twice", "nayeon"]),
    ],
)
async def test_video_belongs_to_the_tagged_artists_that_its_title_credits(
    guest_client, session, runtime, title, expected_artist_ids
):
    item = await create_upload(session, title=title, artist_ids=["twice", "nayeon"])

    await recognize_music_videos(runtime, NOW)

    artist_ids = [
        artist_id
        for artist_id in item.artist_ids
        if await list_music_videos(guest_client, artist_id)
    ]
    assert artist_ids == expected_artist_ids


async def test_fan_upload_is_not_recognized(guest_client, session, runtime):
    await create_upload(session, source_type=SourceType.FAN)

    await recognize_music_videos(runtime, NOW)

    assert await list_music_videos(guest_client) == []


async def test_upload_of_a_catalog_video_is_merged_with_it(guest_client, session, runtime):
    await create_music_video(session, external_id="abc123")
    item = await create_upload(session)

    await recognize_music_videos(runtime, NOW)

    [video] = await list_music_videos(guest_client)
    assert video["contentItemId"] == str(item.id)


async def test_video_of_a_hidden_item_is_not_listed(guest_client, session, runtime):
    item = await create_upload(session)
    await recognize_music_videos(runtime, NOW)

    await session.exec(update(ContentItem).values(status=ContentStatus.HIDDEN))
    await rebuild_artist_links(session, [item.id])

    assert await list_music_videos(guest_client) == []
