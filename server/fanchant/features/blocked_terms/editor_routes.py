from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now
from fanchant.api.pagination import Cursor, Page
from fanchant.features.audit.recorder import AuditRecorder
from fanchant.features.blocked_terms import service
from fanchant.features.blocked_terms.schemas import BlockedTermInput, BlockedTermOutput

router = APIRouter(tags=["editor"])


@router.get("/blocked-terms")
async def list_blocked_terms(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[BlockedTermOutput]:
    return await service.list_blocked_terms(session, cursor=cursor)


@router.post("/blocked-terms", status_code=201)
async def create_blocked_term(
    body: BlockedTermInput, session: DatabaseSession, record_audit: AuditRecorder, now: Now
) -> BlockedTermOutput:
    blocked_term = await service.create_blocked_term(session, body.term, now=now)
    record_audit(blocked_term.id, blocked_term.term)
    return BlockedTermOutput.model_validate(blocked_term)


@router.delete("/blocked-terms/{id}", status_code=204)
async def delete_blocked_term(
    id: UUID, session: DatabaseSession, record_audit: AuditRecorder
) -> None:
    blocked_term = await service.delete_blocked_term(session, id)
    record_audit(id, blocked_term.term)
