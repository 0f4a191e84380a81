from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer
from fanchant.api.pagination import Page
from fanchant.features.posts import creation, lists, service, states
from fanchant.features.posts.schemas import CreatePostInput, PostListQuery, PostOutput

router = APIRouter(tags=["posts"])


@router.get("/posts")
async def list_posts(
    query: Annotated[PostListQuery, Query()], session: DatabaseSession, viewer: SignedInViewer
) -> Page[PostOutput]:
    return await lists.list_posts(session, query, viewer_id=viewer.user_id)


@router.post("/posts", status_code=201)
async def create_post(
    body: CreatePostInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> PostOutput:
    return await creation.create_post(session, body, author_id=viewer.user_id, now=now)


@router.get("/posts/{id}")
async def get_post(id: UUID, session: DatabaseSession, viewer: SignedInViewer) -> PostOutput:
    return await service.get_post(session, id, viewer_id=viewer.user_id)


@router.post("/posts/{id}/upload-failure", status_code=204)
async def fail_post_upload(id: UUID, session: DatabaseSession, viewer: ActiveViewer) -> None:
    """Record a failed PUT, which goes to storage and is not seen by this server."""
    await service.require_post_author(session, id, user_id=viewer.user_id)
    await states.fail_post_upload(session, id)


@router.delete("/posts/{id}", status_code=204)
async def delete_post(id: UUID, session: DatabaseSession, viewer: ActiveViewer) -> None:
    await service.require_post_author(session, id, user_id=viewer.user_id)
    await states.remove_post(session, id)
