from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.follows import is_following
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.notifications.service import notify_recommendation
from fanchant.features.recommendations.errors import MutualFollowRequiredError
from fanchant.features.recommendations.schemas import (
    CreateRecommendationInput,
    RecommendationRecipient,
)
from fanchant.features.targets.schemas import TargetPageInput
from fanchant.features.targets.service import get_visible_target
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.recommendations import Recommendation
from fanchant.models.relationships import Follow
from fanchant.models.users import User

LATEST_FOLLOW_FIRST = SortOrder(
    [col(Follow.created_at), col(Follow.followee_id)], tuple[datetime, UUID]
)


def select_mutual_follows(user_id: UUID, *columns: Any) -> ColumnSelect:
    return (
        select_columns(User.id, *columns)
        .join_from(Follow, User, col(User.id) == Follow.followee_id)
        .where(Follow.follower_id == user_id, is_following(col(User.id), user_id), IS_USER_VISIBLE)
    )


async def list_recipients(
    session: AsyncSession, query: TargetPageInput, *, sender_id: UUID
) -> Page[RecommendationRecipient]:
    target = await get_visible_target(session, query, viewer_id=sender_id)
    is_recommended = exists().where(
        target.match_rows(Recommendation),
        col(Recommendation.sender_id) == sender_id,
        col(Recommendation.recipient_id) == User.id,
    )
    return await fetch_page(
        session,
        select_mutual_follows(
            sender_id, bundle_user_summary("user"), is_recommended.label("is_recommended")
        ),
        order=LATEST_FOLLOW_FIRST,
        cursor=query.cursor,
        build_item=RecommendationRecipient.model_validate,
    )


async def create_recommendation(
    session: AsyncSession, body: CreateRecommendationInput, *, sender_id: UUID, now: datetime
) -> None:
    """Recommend a target to a mutual follow. A repeated call notifies nobody."""
    recipient_id = body.recipient_id
    target = await get_visible_target(session, body, viewer_id=sender_id)
    if not await session.scalar(select_mutual_follows(sender_id).where(User.id == recipient_id)):
        raise MutualFollowRequiredError(
            f"sender_id={sender_id} and recipient_id={recipient_id} do not follow each other"
        )
    new_recommendation_id = await session.scalar(
        insert(Recommendation)
        .values(
            sender_id=sender_id,
            recipient_id=recipient_id,
            content_item_id=target.content_item_id,
            post_id=target.post_id,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(col(Recommendation.id))
    )
    if new_recommendation_id:
        await notify_recommendation(
            session, target, sender_id=sender_id, recipient_id=recipient_id, now=now
        )
