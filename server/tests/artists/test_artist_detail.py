from datetime import timedelta

from fanchant.models.artists import ArtistMember
from fanchant.models.content import MediaKind
from fanchant.models.sources import SourceType
from tests.factories import create_artist, create_content_item, insert_row
from tests.fixtures.application import NOW


async def test_members_are_listed_by_position(guest_client, session):
    await create_artist(session)
    await insert_row(session, ArtistMember(artist_id="twice", position=1, name="Jeongyeon"))
    await insert_row(session, ArtistMember(artist_id="twice", position=0, name="Nayeon"))

    artist = (await guest_client.get("/artists/twice")).json()

    assert [member["name"] for member in artist["members"]] == ["Nayeon", "Jeongyeon"]


async def test_soloist_lists_their_group(guest_client, session):
    await create_artist(session)
    await create_artist(session, "nayeon")
    member = ArtistMember(artist_id="twice", position=0, name="Nayeon", solo_artist_id="nayeon")
    await insert_row(session, member)

    artist = (await guest_client.get("/artists/nayeon")).json()

    assert artist["groupIds"] == ["twice"]


async def test_banner_ignores_a_newer_fan_picture(guest_client, session):
    await create_content_item(
        session,
        source_type=SourceType.FAN,
        media_kind=MediaKind.PHOTO,
        thumb_url="https://a.example/fan",
    )
    await create_content_item(
        session,
        source_type=SourceType.OFFICIAL,
        media_kind=MediaKind.PHOTO,
        thumb_url="https://a.example/official",
        published_at=NOW - timedelta(days=1),
    )

    artist = (await guest_client.get("/artists/twice")).json()

    assert artist["bannerUrl"] == "https://a.example/official"


async def test_archived_artist_returns_404(guest_client, session):
    await create_artist(session, archived_at=NOW)

    response = await guest_client.get("/artists/twice")

    assert response.status_code == 404
