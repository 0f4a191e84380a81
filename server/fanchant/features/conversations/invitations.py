"""Whom a fan may bring into a DM or group."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import has_block_between
from fanchant.access.follows import is_following
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.errors import NotFoundError, UserBlockedError
from fanchant.features.conversations.errors import FollowRequiredError
from fanchant.models.users import User


@dataclass(frozen=True)
class Invitee:
    user_id: UUID
    is_blocked: bool
    is_followed: bool
    follows_inviter: bool


async def get_invitees(
    session: AsyncSession, user_ids: Collection[UUID], *, inviter_id: UUID
) -> list[Invitee]:
    """Raise when one of user_ids does not exist, or a block separates it from inviter_id."""
    user_id = col(User.id)
    rows = await session.exec(
        select(
            user_id,
            has_block_between(inviter_id, user_id),
            is_following(inviter_id, user_id),
            is_following(user_id, inviter_id),
        ).where(user_id.in_(user_ids), IS_USER_VISIBLE)
    )
    invitees = [Invitee(*row) for row in rows]
    if missing_ids := set(user_ids) - {invitee.user_id for invitee in invitees}:
        raise NotFoundError(f"user_id={missing_ids.pop()} does not exist")
    for invitee in invitees:
        if invitee.is_blocked:
            raise UserBlockedError(
                f"a block exists between user_id={inviter_id} and user_id={invitee.user_id}"
            )
    return invitees


def require_follow(invitee: Invitee) -> None:
    if not invitee.is_followed:
        raise FollowRequiredError(f"the inviter does not follow user_id={invitee.user_id}")
