from typing import Any

from sqlalchemy import case
from sqlalchemy.orm import Bundle
from sqlmodel import col

from fanchant.models.users import User


def bundle_user_summary(label: str, user: type[User] = User) -> Bundle[Any]:
    """Select the fields of UserSummary as row.<label>. The statement must join user."""
    is_deleted = col(user.deleted_at).is_not(None)
    return Bundle(
        label,
        col(user.id),
        case((~is_deleted, col(user.handle))).label("handle"),
        case((~is_deleted, col(user.avatar_url))).label("avatar_url"),
        col(user.role),
        is_deleted.label("deleted"),
    )
