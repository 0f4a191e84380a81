from uuid import UUID

from fanchant.api.schemas import ApiInput, ApiOutput
from fanchant.models.reports import ReportReason, ReportStatus, ReportTargetType


class CreateReportInput(ApiInput):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason


class ReportOutput(ApiOutput):
    id: UUID
    reporter_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    status: ReportStatus
