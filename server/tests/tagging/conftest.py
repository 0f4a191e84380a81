from uuid import uuid4

import pytest

from fanchant.catalog.artists import read_catalog_artists
from fanchant.features.tagging.records import ArtistRecord, MemberRecord
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.artists import ArtistType


@pytest.fixture(scope="session")
def tagger():
    """A tagger for the packaged catalog, built without a database."""
    artists = [
        artist for artist in read_catalog_artists() if artist.type != ArtistType.ENTERTAINMENT
    ]
    members = [
        MemberRecord(id=uuid4().hex, artist_id=artist.id, **member.model_dump())
        for artist in artists
        for member in artist.members
    ]
    return ArtistTagger([ArtistRecord(**artist.model_dump()) for artist in artists], members)
