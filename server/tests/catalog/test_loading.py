from datetime import date

from sqlmodel import delete, select, update

from fanchant.catalog.artists import read_catalog_artists
from fanchant.catalog.sources import read_catalog_sources
from fanchant.features.catalog.service import load_catalog
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.sources import Source, SourceType
from tests.factories import count_rows, insert_row


async def test_catalog_lists_at_least_120_artists_and_entertainment(session, guest_client):
    await load_catalog(session)

    response = await guest_client.get("/artists")

    artist_ids = {artist["id"] for artist in response.json()["items"]}
    assert len(artist_ids) > 120
    assert "entertainment" in artist_ids


async def test_member_has_a_birthday_and_a_solo_profile(session):
    await load_catalog(session)

    member = await session.scalar(select(ArtistMember).where(ArtistMember.name == "Rosé"))

    assert (member.birth_date, member.solo_artist_id) == (date(1997, 2, 11), "rose")


async def test_video_channel_is_an_official_source_that_ignores_engagement(session):
    await load_catalog(session)

    source = await session.scalar(select(Source).where(Source.artist_id == "twice"))

    assert (source.source_type, source.ignores_engagement) == (SourceType.OFFICIAL, True)


async def test_second_load_keeps_a_changed_artist(session):
    await load_catalog(session)
    await session.exec(update(Artist).where(Artist.id == "twice").values(aliases=["Teudoongie"]))

    await load_catalog(session)

    assert (await session.get(Artist, "twice")).aliases == ["Teudoongie"]


async def test_second_load_does_not_restore_removed_members(session):
    await load_catalog(session)
    await session.exec(delete(ArtistMember))

    await load_catalog(session)

    assert await count_rows(session, ArtistMember) == 0


async def test_second_load_does_not_restore_removed_sources(session):
    await load_catalog(session)
    await session.exec(delete(Source))

    await load_catalog(session)

    assert await count_rows(session, Source) == 0


async def test_load_keeps_an_editors_source_with_a_default_url(session):
    url = read_catalog_sources()[0].url
    await insert_row(session, Source(url=url, name="Editor's name", source_type=SourceType.FAN))

    await load_catalog(session)

    assert await session.scalar(select(Source.name).where(Source.url == url)) == "Editor's name"


def test_tag_feeds_drop_untagged_entries():
    tag_feeds = [source for source in read_catalog_sources() if "tags" in source.url]

    assert {source.drops_untagged_entries for source in tag_feeds} == {True}


def test_each_artist_has_a_unique_gradient():
    artists = read_catalog_artists()

    gradients = {(artist.primary_color, artist.secondary_color) for artist in artists}

    assert len(gradients) == len(artists)
