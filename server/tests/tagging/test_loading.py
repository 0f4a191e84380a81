from sqlmodel import update

from fanchant.features.tagging.service import load_artist_tagger
from fanchant.models.artists import Artist, ArtistMember, ArtistType
from tests.factories import create_artist, insert_row
from tests.fixtures.application import NOW


async def test_added_artist_is_tagged_by_alias(session):
    await create_artist(session, "loossemble", aliases=["루셈블"])

    tagger = await load_artist_tagger(session)

    assert tagger.detect_artist_ids("루셈블의 하루") == ["loossemble"]


async def test_added_artist_named_by_a_common_word_needs_context(session):
    await create_artist(session, "secret", name="Secret")

    tagger = await load_artist_tagger(session)

    assert tagger.detect_artist_ids("The Secret Of A Long Life") == []


async def test_added_member_is_tagged_by_alias(session):
    await create_artist(session, "loossemble")
    member = ArtistMember(artist_id="loossemble", position=0, name="Vivi", aliases=["Wong Kahei"])
    await insert_row(session, member)

    tagger = await load_artist_tagger(session)

    assert tagger.detect_artist_ids("Wong Kahei visits Macau") == ["loossemble"]


async def test_archived_artist_is_not_tagged(session):
    await create_artist(session, "loossemble", archived_at=NOW)

    tagger = await load_artist_tagger(session)

    assert tagger.detect_artist_ids("LOOSSEMBLE", fixed_artist_id="loossemble") == []


async def test_entertainment_is_not_tagged_by_name(session):
    await create_artist(session, "entertainment", type=ArtistType.ENTERTAINMENT)

    tagger = await load_artist_tagger(session)

    assert tagger.detect_artist_ids("ENTERTAINMENT") == []


async def test_tagger_is_reused_while_no_name_changes(session):
    await create_artist(session, "loossemble")
    tagger = await load_artist_tagger(session)

    await session.exec(update(Artist).values(follower_count=1))

    assert await load_artist_tagger(session) is tagger


async def test_changed_name_reaches_the_next_tagger(session):
    await create_artist(session, "loossemble")
    await load_artist_tagger(session)
    await session.exec(update(Artist).values(name="Lunaria"))

    tagger = await load_artist_tagger(session)

    assert tagger.detect_artist_ids("Lunaria visit Macau") == ["loossemble"]
