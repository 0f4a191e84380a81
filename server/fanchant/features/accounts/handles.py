from datetime import datetime
from string import digits

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import Viewer
from fanchant.features.accounts.errors import HandleReservedError, HandleTakenError
from fanchant.features.accounts.schemas import HandleStatus
from fanchant.features.blocked_terms.service import find_blocked_term_id, reject_blocked_terms
from fanchant.models.users import User, UserRole

BRAND_NAME = "fanchant"
STAFF_NAMES = {
    "admin",
    "administrator",
    "deleteduser",
    "editor",
    "editorial",
    "editors",
    "help",
    "mod",
    "moderator",
    "official",
    "safety",
    "security",
    "staff",
    "support",
    "system",
}


def is_handle_reserved(handle: str, role: UserRole) -> bool:
    """Staff-like handles, also with underscores or a number added, are for editors only."""
    name = handle.replace("_", "").rstrip(digits)
    return role is not UserRole.EDITOR and (name in STAFF_NAMES or BRAND_NAME in name)


async def get_handle_status(session: AsyncSession, handle: str, viewer: Viewer) -> HandleStatus:
    if handle == viewer.handle:
        return HandleStatus.AVAILABLE
    if is_handle_reserved(handle, viewer.role):
        return HandleStatus.RESERVED
    if await find_blocked_term_id(session, handle):
        return HandleStatus.BLOCKED_TERM
    owner_id = await session.scalar(select(User.id).where(User.handle == handle))
    return HandleStatus.TAKEN if owner_id else HandleStatus.AVAILABLE


async def change_handle(session: AsyncSession, user: User, handle: str, *, now: datetime) -> None:
    if is_handle_reserved(handle, user.role):
        raise HandleReservedError(f"handle={handle} is reserved for editors")
    await reject_blocked_terms(session, handle)
    if user.handle is None:
        user.rules_accepted_at = now
    user.handle = handle
    try:
        await session.flush()
    except IntegrityError as error:
        raise HandleTakenError(f"handle={handle} belongs to another account") from error
