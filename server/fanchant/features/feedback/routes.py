from fastapi import APIRouter
from limits import RateLimitItemPerHour

from fanchant.api.dependencies import ActiveViewer, AppRuntime, DatabaseSession, Now, limit_rate
from fanchant.features.feedback.schemas import CreateFeedbackInput, SupportContactOutput
from fanchant.features.feedback.tasks import mail_pending_feedback
from fanchant.jobs import queue_job
from fanchant.models.feedback import Feedback

FEEDBACK_RATE_LIMIT = RateLimitItemPerHour(30)

router = APIRouter(tags=["feedback"])


@router.get("/support")
async def get_support_contact(runtime: AppRuntime) -> SupportContactOutput:
    return SupportContactOutput(email=runtime.settings.support_email)


@router.post(
    "/feedback", status_code=204, dependencies=[limit_rate("feedback", FEEDBACK_RATE_LIMIT)]
)
async def create_feedback(
    body: CreateFeedbackInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> None:
    session.add(
        Feedback(
            user_id=viewer.user_id, text=body.text, reply_email=body.reply_email, created_at=now
        )
    )
    queue_job(session, mail_pending_feedback)
