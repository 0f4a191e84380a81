from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import Uuid, and_, bindparam, exists, or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.follows import is_following
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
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
from fanchant.statements import run_statement

LATEST_FOLLOW_FIRST = SortOrder(
    [col(Follow.created_at), col(Follow.followee_id)], tuple[AwareDatetime, UUID]
)

SENDER_ID = bindparam("sender_id", type_=Uuid())
IS_MUTUAL_FOLLOW = and_(
    col(Follow.follower_id) == SENDER_ID,
    col(Follow.followee_id) == User.id,
    is_following(col(User.id), SENDER_ID),
    IS_USER_VISIBLE,
)
IS_RECOMMENDED = exists().where(
    or_(
        col(Recommendation.content_item_id) == bindparam("target_id"),
        col(Recommendation.post_id) == bindparam("target_id"),
    ),
    col(Recommendation.sender_id) == SENDER_ID,
    col(Recommendation.recipient_id) == User.id,
)
RECIPIENTS_STATEMENT = select_columns(
    User.id, bundle_user_summary("user"), IS_RECOMMENDED.label("is_recommended")
).where(IS_MUTUAL_FOLLOW)
RECIPIENT_STATEMENT = select_columns(User.id).where(
    IS_MUTUAL_FOLLOW, col(User.id) == bindparam("recipient_id")
)
INSERT_STATEMENT = insert(Recommendation).on_conflict_do_nothing().returning(col(Recommendation.id))


async def list_recipients(
    session: AsyncSession, query: TargetPageInput, *, sender_id: UUID
) -> Page[RecommendationRecipient]:
    target = await get_visible_target(session, query, viewer_id=sender_id)
    return await fetch_page(
        session,
        RECIPIENTS_STATEMENT,
        order=LATEST_FOLLOW_FIRST,
        cursor=query.cursor,
        build_item=RecommendationRecipient.model_validate,
        params={"sender_id": sender_id, "target_id": target.id},
    )


async def create_recommendation(
    session: AsyncSession, body: CreateRecommendationInput, *, sender_id: UUID, now: datetime
) -> None:
    """Recommend a target to a mutual follow. A repeated call notifies nobody."""
    user_ids = {"sender_id": sender_id, "recipient_id": body.recipient_id}
    target = await get_visible_target(session, body, viewer_id=sender_id)
    if (await run_statement(session, RECIPIENT_STATEMENT, **user_ids)).first() is None:
        raise MutualFollowRequiredError(
            f"sender_id={sender_id} and recipient_id={body.recipient_id} do not follow each other"
        )
    inserted_rows = await run_statement(
        session, INSERT_STATEMENT, created_at=now, **user_ids, **target.foreign_keys
    )
    if inserted_rows.first():
        await notify_recommendation(session, target, now=now, **user_ids)
