from datetime import datetime, timedelta

from sqlmodel import col, select, update

from fanchant.features.tagging.retagging import list_affected_item_ids, retag_items
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.jobs import PeriodicJob
from fanchant.models.artists import Artist
from fanchant.runtime import Runtime

# Each batch is a transaction, so that a like never waits long for an item's lock.
BATCH_SIZE = 200


async def retag_content(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        artists = (await session.exec(select(Artist).where(Artist.retag_request_count > 0))).all()
        if not artists:
            return
        tagger = await load_artist_tagger(session)
        item_ids = await list_affected_item_ids(session, artists, now=now)

    for start in range(0, len(item_ids), BATCH_SIZE):
        async with runtime.begin_transaction() as session:
            batch = item_ids[start : start + BATCH_SIZE]
            await retag_items(session, batch, changed_artists=artists, tagger=tagger)

    # Subtracting keeps a request that an editor made during this run.
    async with runtime.begin_transaction() as session:
        for artist in artists:
            await session.exec(
                update(Artist)
                .where(col(Artist.id) == artist.id)
                .values(retag_request_count=Artist.retag_request_count - artist.retag_request_count)
            )


PERIODIC_JOBS = [PeriodicJob(retag_content, timedelta(minutes=5))]
