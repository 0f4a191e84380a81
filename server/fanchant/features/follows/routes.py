from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from limits import RateLimitItemPerHour

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer, limit_rate
from fanchant.api.pagination import Page
from fanchant.features.follows import service
from fanchant.features.follows.lists import FOLLOWEES, FOLLOWERS, MUTUALS, list_fans
from fanchant.features.follows.schemas import FanListQuery, FollowUserInput
from fanchant.features.follows.suggestions import suggest_fans
from fanchant.features.profiles.schemas import FanSummary

FOLLOW_RATE_LIMIT = RateLimitItemPerHour(600)

ListQuery = Annotated[FanListQuery, Query()]

router = APIRouter(tags=["follows"])


@router.post("/follows", status_code=204, dependencies=[limit_rate("follow", FOLLOW_RATE_LIMIT)])
async def follow_user(
    body: FollowUserInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> None:
    await service.follow_user(
        session, follower_id=viewer.user_id, followee_id=body.user_id, now=now
    )


@router.delete("/follows", status_code=204)
async def unfollow_user(
    user_id: Annotated[UUID, Query(alias="userId")], session: DatabaseSession, viewer: ActiveViewer
) -> None:
    await service.unfollow_user(session, follower_id=viewer.user_id, followee_id=user_id)


@router.get("/users/{id}/followers")
async def list_followers(
    id: UUID, list_query: ListQuery, session: DatabaseSession, viewer: SignedInViewer
) -> Page[FanSummary]:
    return await list_fans(session, FOLLOWERS, list_query, user_id=id, viewer_id=viewer.user_id)


@router.get("/users/{id}/following")
async def list_following(
    id: UUID, list_query: ListQuery, session: DatabaseSession, viewer: SignedInViewer
) -> Page[FanSummary]:
    return await list_fans(session, FOLLOWEES, list_query, user_id=id, viewer_id=viewer.user_id)


@router.get("/me/mutuals")
async def list_mutuals(
    list_query: ListQuery, session: DatabaseSession, viewer: SignedInViewer
) -> Page[FanSummary]:
    """The accounts that the viewer follows and that follow the viewer."""
    return await list_fans(
        session, MUTUALS, list_query, user_id=viewer.user_id, viewer_id=viewer.user_id
    )


@router.get("/me/suggested-fans")
async def list_suggested_fans(session: DatabaseSession, viewer: SignedInViewer) -> Page[FanSummary]:
    """One page of accounts to follow, those with the most artists in common first."""
    return Page(items=await suggest_fans(session, viewer.user_id), next_cursor=None)
