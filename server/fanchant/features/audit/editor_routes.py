from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit import service
from fanchant.features.audit.schemas import AuditEntryOutput

router = APIRouter(tags=["editor"])


@router.get("/audit-log")
async def list_audit_entries(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[AuditEntryOutput]:
    return await service.list_audit_entries(session, cursor=cursor)
