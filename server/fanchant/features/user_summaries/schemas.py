from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.models.users import UserRole


class UserSummary(ApiOutput):
    """The author, sender or actor of something. A deleted account has no handle or avatar."""

    id: UUID
    handle: str | None
    avatar_url: str | None
    role: UserRole
    deleted: bool
