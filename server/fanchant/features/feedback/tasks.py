from datetime import datetime, timedelta

import structlog
from sqlmodel import col, select, update

from fanchant.adapters.mail import Mail
from fanchant.jobs import PeriodicJob
from fanchant.models.feedback import Feedback
from fanchant.models.users import User
from fanchant.runtime import Runtime

# With an unreachable mail server, each row occupies the worker until the timeout.
BATCH_SIZE = 20

PENDING_FEEDBACK_STATEMENT = (
    select(Feedback, User.handle)
    .outerjoin_from(Feedback, User)
    .where(col(Feedback.mailed_at).is_(None))
    .order_by(col(Feedback.created_at))
    .limit(BATCH_SIZE)
)

logger = structlog.get_logger()


def build_feedback_mail(feedback: Feedback, *, handle: str | None, recipient: str) -> Mail:
    sender_name = f"@{handle}" if handle else "a deleted account"
    return Mail(
        recipient=recipient,
        subject=f"Fanchant feedback from {sender_name}",
        body=f"{feedback.text}\n\nFeedback {feedback.id}, {feedback.created_at:%Y-%m-%d %H:%M %Z}",
        reply_to=feedback.reply_email,
    )


async def mail_pending_feedback(runtime: Runtime, now: datetime) -> None:
    async with runtime.open_read_session() as session:
        rows = (await session.exec(PENDING_FEEDBACK_STATEMENT)).all()
    for feedback, handle in rows:
        mail = build_feedback_mail(
            feedback, handle=handle, recipient=runtime.settings.support_email
        )
        try:
            await runtime.adapters.mailer.send_mail(mail)
        except Exception:
            # mailed_at stays null, so the next scan sends it again.
            logger.exception("feedback_mail_failed", feedback_id=str(feedback.id))
            continue
        async with runtime.begin_transaction() as session:
            await session.exec(
                update(Feedback).where(col(Feedback.id) == feedback.id).values(mailed_at=now)
            )


PERIODIC_JOBS = [PeriodicJob(mail_pending_feedback, timedelta(minutes=5))]
