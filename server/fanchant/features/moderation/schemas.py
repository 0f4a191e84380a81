from datetime import datetime
from typing import Annotated
from uuid import UUID

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, limit_text
from fanchant.features.media.schemas import MediaOutput
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.reports import ReportReason, ReportStatus, ReportTargetType


class ReportGroup(ApiOutput):
    """The reports of one target that have the same status. id is that of the first one."""

    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    status: ReportStatus
    created_at: datetime
    report_count: int
    reasons: list[ReportReason]
    # Null for a content item.
    author: UserSummary | None
    is_author_suspended: bool
    # More than one when the target changed between reports.
    snapshot_texts: list[str]
    snapshot_thumb_url: str | None
    # Media that has been removed since is included only while the group is open.
    snapshot_media: list[MediaOutput]


class SuspendAuthorInput(ApiInput):
    reason: Annotated[str, limit_text(LIMITS.note_length)]
    removes_target: bool = True


class SuspensionOutput(UserSummary):
    suspension_reason: str
