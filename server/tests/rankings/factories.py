from fanchant.models.scores import ScoreGeneration, ScoreSnapshot
from tests.factories import create_content_item, insert_row
from tests.fixtures.application import NOW


async def create_scored_item(session, trend_score, *, generation=2, **fields):
    item = await create_content_item(session, **fields)
    await session.merge(ScoreGeneration(generation=generation, computed_at=NOW))
    for artist_id in item.artist_ids:
        snapshot = ScoreSnapshot(
            generation=generation, artist_id=artist_id, trend_score=trend_score, item_id=item.id
        )
        await insert_row(session, snapshot)
    return item
