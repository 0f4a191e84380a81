"""Session tokens, and the account behind one."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache, lru_cache
from typing import TypeAlias
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import SQLColumnExpression, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.errors import AccountSuspendedError, HandleRequiredError, UnauthenticatedError
from fanchant.models.users import User, UserRole, UserSession
from fanchant.statements import NOW, fetch_dicts

# A value, a column or a bind parameter. None is a guest, who matches no row.
UserIdExpression: TypeAlias = UUID | SQLColumnExpression[UUID] | None

TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Viewer:
    user_id: UUID
    session_id: UUID
    session_expires_at: datetime
    handle: str | None
    role: UserRole
    is_suspended: bool


# One column per field of Viewer.
VIEWER_STATEMENT = (
    select_columns(
        UserSession.user_id,
        col(UserSession.id).label("session_id"),
        col(UserSession.expires_at).label("session_expires_at"),
        User.handle,
        User.role,
        col(User.suspension_reason).is_not(None).label("is_suspended"),
    )
    .join(User)
    .where(
        col(UserSession.id) == bindparam("session_id"),
        col(UserSession.expires_at) > NOW,
        col(User.deleted_at).is_(None),
    )
)


# The user of the parameters session_id and now, or null. It saves a statement the round trip of
# get_viewer, and leaves the check for an expired or revoked session to the caller.
SESSION_USER_ID = select(VIEWER_STATEMENT.cte("viewer").c.user_id).scalar_subquery()


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_session_token(user_session: UserSession, secret: SecretStr) -> str:
    """Sign the session's id. The row holds the expiry, so the token has no exp claim."""
    claims = {"sub": str(user_session.user_id), "jti": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(secret), TOKEN_ALGORITHM)


# The result depends only on the arguments: expiry and revocation are in the session's row.
@lru_cache(maxsize=10_000)
def decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(secret), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"the session token is invalid: {error}") from error
    return UUID(claims["jti"])


async def get_viewer(session: AsyncSession, *, session_id: UUID, now: datetime) -> Viewer:
    rows = await fetch_dicts(session, VIEWER_STATEMENT, session_id=session_id, now=now)
    if not rows:
        raise UnauthenticatedError(f"session_id={session_id} is expired or revoked")
    return Viewer(**rows[0])


def require_active_account(viewer: Viewer) -> None:
    if viewer.is_suspended:
        raise AccountSuspendedError(f"user_id={viewer.user_id} is suspended")
    if viewer.handle is None:
        raise HandleRequiredError(f"user_id={viewer.user_id} has no handle")
