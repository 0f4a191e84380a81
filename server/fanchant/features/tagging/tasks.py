from datetime import datetime, timedelta

from sqlmodel import select

from fanchant.features.content.service import split_into_batches
from fanchant.features.stories.membership import split_stories_by_artists
from fanchant.features.tagging.retagger import Retagger
from fanchant.features.tagging.retagging import (
    clear_retag_request,
    list_affected_item_ids,
    retag_items,
)
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.jobs import PeriodicJob
from fanchant.models.artists import Artist
from fanchant.runtime import Runtime


async def retag_content(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        artists = (await session.exec(select(Artist).where(Artist.retag_request_count > 0))).all()
        if not artists:
            return
        retagger = Retagger(await load_artist_tagger(session), artists)
        item_ids = await list_affected_item_ids(session, retagger, now=now)

    batches = split_into_batches(item_ids)
    for batch in batches:
        async with runtime.begin_transaction() as session:
            await retag_items(session, retagger, batch)

    # A story can span batches, and an interrupted run may have retagged some of its items.
    for batch in batches:
        async with runtime.begin_transaction() as session:
            await split_stories_by_artists(session, batch)

    async with runtime.begin_transaction() as session:
        for artist in artists:
            await clear_retag_request(session, artist)


PERIODIC_JOBS = [PeriodicJob(retag_content, timedelta(minutes=5))]
