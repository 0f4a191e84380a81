from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer
from fanchant.features.feed_controls import service
from fanchant.features.feed_controls.schemas import (
    FeedControlsOutput,
    FeedPreferenceInput,
    MuteSourceInput,
    MuteWordInput,
)

router = APIRouter(tags=["feed"])


@router.get("/feed-controls")
async def get_feed_controls(
    session: DatabaseSession, viewer: SignedInViewer, now: Now
) -> FeedControlsOutput:
    return await service.get_feed_controls(session, viewer.user_id, now=now)


@router.patch("/feed-controls")
async def update_feed_controls(
    body: FeedPreferenceInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> FeedControlsOutput:
    await service.update_preference(session, viewer.user_id, body)
    return await service.get_feed_controls(session, viewer.user_id, now=now)


@router.post("/mutes", status_code=201)
async def create_mute(
    body: MuteSourceInput | MuteWordInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> FeedControlsOutput:
    if isinstance(body, MuteSourceInput):
        await service.mute_source(session, viewer.user_id, body, now=now)
    else:
        await service.mute_word(session, viewer.user_id, body, now=now)
    return await service.get_feed_controls(session, viewer.user_id, now=now)


@router.delete("/mutes/{id}")
async def delete_mute(
    id: UUID, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> FeedControlsOutput:
    await service.delete_mute(session, viewer.user_id, id)
    return await service.get_feed_controls(session, viewer.user_id, now=now)
