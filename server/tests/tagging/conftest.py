import pytest

from fanchant.catalog.artists import read_catalog_artists
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.artists import Artist, ArtistMember, ArtistType


@pytest.fixture(scope="session")
def tagger():
    """A tagger for the packaged catalog, built without a database."""
    entries = [entry for entry in read_catalog_artists() if entry.type != ArtistType.ENTERTAINMENT]
    artists = [Artist.model_validate(entry.model_dump()) for entry in entries]
    members = [
        ArtistMember(artist_id=entry.id, position=position, **member.model_dump())
        for entry in entries
        for position, member in enumerate(entry.members)
    ]
    return ArtistTagger(artists, members)
