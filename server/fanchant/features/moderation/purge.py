from uuid import UUID

from sqlmodel import update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.audit import AuditEntry


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Erase the user's handle from the audit entries of decisions and suspensions."""
    await session.exec(update(AuditEntry).filter_by(target_id=str(user_id)).values(target_label=""))
