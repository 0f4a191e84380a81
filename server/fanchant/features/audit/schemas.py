from datetime import datetime
from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.features.user_summaries.schemas import UserSummary


class AuditEntryOutput(ApiOutput):
    id: UUID
    editor: UserSummary
    action: str
    target_id: str
    target_label: str
    created_at: datetime
