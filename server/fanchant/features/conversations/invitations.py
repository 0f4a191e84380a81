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
from fanchant.statements import VIEWER_ID, is_in_parameter, run_statement

INVITEE_ID = col(User.id)
# One column per field of Invitee.
INVITEES_STATEMENT = select(
    INVITEE_ID,
    has_block_between(VIEWER_ID, INVITEE_ID),
    is_following(VIEWER_ID, INVITEE_ID),
    is_following(INVITEE_ID, VIEWER_ID),
).where(is_in_parameter(User.id, "user_ids"), IS_USER_VISIBLE)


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
    rows = await run_statement(
        session, INVITEES_STATEMENT, viewer_id=inviter_id, user_ids=list(user_ids)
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
