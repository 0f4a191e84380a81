from fastapi import APIRouter
from limits import RateLimitItemPerHour

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, limit_rate
from fanchant.features.reports import service
from fanchant.features.reports.schemas import CreateReportInput, ReportOutput

REPORT_RATE_LIMIT = RateLimitItemPerHour(60)

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201, dependencies=[limit_rate("report", REPORT_RATE_LIMIT)])
async def create_report(
    body: CreateReportInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> ReportOutput:
    report = await service.create_report(session, body, reporter_id=viewer.user_id, now=now)
    return ReportOutput.model_validate(report)
