from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.errors import InvalidInputError
from fanchant.features.conversations.direct import open_dm
from fanchant.features.conversations.groups import create_group
from fanchant.features.conversations.schemas import CreateConversationInput


async def create_conversation(
    session: AsyncSession, body: CreateConversationInput, *, user_id: UUID, now: datetime
) -> UUID:
    """Create a group, or return the pair's DM. body.member_ids may include user_id."""
    other_ids = set(body.member_ids) - {user_id}
    if not other_ids:
        raise InvalidInputError("memberIds has no other user")
    if body.kind == "group":
        return await create_group(session, other_ids, name=body.name, admin_id=user_id, now=now)
    if len(other_ids) > 1:
        raise InvalidInputError(f"memberIds has {len(other_ids)} other users, and a DM takes 1")
    return await open_dm(session, user_id=user_id, peer_id=other_ids.pop(), now=now)
