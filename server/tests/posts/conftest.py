import pytest

from tests.factories import create_missing_artists


@pytest.fixture(autouse=True)
async def artists(session):
    await create_missing_artists(session, ["twice", "bts"])
