from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.features.audit.schemas import AuditEntryOutput
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.audit import AuditEntry
from fanchant.models.users import User

NEWEST_FIRST = SortOrder(
    [col(AuditEntry.created_at), col(AuditEntry.id)], tuple[AwareDatetime, UUID]
)

AUDIT_ENTRY_STATEMENT = select_columns(
    AuditEntry.id,
    AuditEntry.action,
    AuditEntry.target_id,
    AuditEntry.target_label,
    AuditEntry.created_at,
    bundle_user_summary("editor"),
).join_from(AuditEntry, User)


async def list_audit_entries(
    session: AsyncSession, *, cursor: str | None
) -> Page[AuditEntryOutput]:
    return await fetch_page(
        session,
        AUDIT_ENTRY_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=AuditEntryOutput.model_validate,
    )
