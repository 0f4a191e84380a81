from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now
from fanchant.models.audit import AuditEntry

AuditFunction = Callable[[UUID | str, str], None]


async def create_audit_recorder(
    request: Request, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> AuditFunction:
    def record_audit(target_id: UUID | str, target_label: str) -> None:
        session.add(
            AuditEntry(
                editor_id=viewer.user_id,
                action=request.scope["route"].name,
                target_id=str(target_id),
                target_label=target_label,
                created_at=now,
            )
        )

    return record_audit


# Every /editor write calls it with the target's id and a label that editors recognize.
AuditRecorder = Annotated[AuditFunction, Depends(create_audit_recorder)]
