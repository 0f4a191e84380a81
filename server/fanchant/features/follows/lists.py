from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import ColumnElement, String, bindparam, func
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.follows import is_following
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.features.follows.schemas import FanListQuery
from fanchant.features.profiles.queries import FAN_SUMMARY_COLUMNS, IS_FAN_LISTED, USER_ID
from fanchant.features.profiles.schemas import FanSummary
from fanchant.features.profiles.service import require_profile
from fanchant.models.relationships import Follow
from fanchant.models.users import User

HAS_HANDLE_PART = func.strpos(User.handle, bindparam("handle_part", type_=String())) > 0


class FanList:
    """The accounts in the listed_fan column of the follows that match conditions, newest first."""

    def __init__(self, listed_fan: Mapped[UUID], *conditions: ColumnElement[bool]) -> None:
        self.statement = (
            select_columns(*FAN_SUMMARY_COLUMNS)
            .join_from(Follow, User, listed_fan == User.id)
            .where(IS_FAN_LISTED, *conditions)
        )
        self.filtered_statement = self.statement.where(HAS_HANDLE_PART)
        self.order = SortOrder([col(Follow.created_at), listed_fan], tuple[AwareDatetime, UUID])


FOLLOWERS = FanList(col(Follow.follower_id), col(Follow.followee_id) == USER_ID)
FOLLOWEES = FanList(col(Follow.followee_id), col(Follow.follower_id) == USER_ID)
MUTUALS = FanList(
    col(Follow.followee_id), col(Follow.follower_id) == USER_ID, is_following(col(User.id), USER_ID)
)


async def list_fans(
    session: AsyncSession,
    fan_list: FanList,
    list_query: FanListQuery,
    *,
    user_id: UUID,
    viewer_id: UUID,
) -> Page[FanSummary]:
    if user_id != viewer_id:
        await require_profile(session, user_id)
    handle_part = list_query.query.removeprefix("@").lower()
    return await fetch_page(
        session,
        fan_list.filtered_statement if handle_part else fan_list.statement,
        order=fan_list.order,
        cursor=list_query.cursor,
        build_item=FanSummary.model_validate,
        params={"user_id": user_id, "viewer_id": viewer_id, "handle_part": handle_part},
    )
