"""Work for the editor's test login: reports, feedback and a blocked term."""

from datetime import datetime, timedelta

from sqlmodel import col, select

from dev.test_logins import DEV_ISSUER, get_sample_user_id
from fanchant.features.blocked_terms.service import create_blocked_term
from fanchant.features.reports.schemas import CreateReportInput
from fanchant.features.reports.service import create_report
from fanchant.models.audit import AuditEntry
from fanchant.models.feedback import Feedback
from fanchant.models.posts import Post
from fanchant.models.reports import ReportReason, ReportTargetType
from fanchant.models.users import User
from fanchant.runtime import Runtime

FEEDBACK_BY_HANDLE = {
    "my_winter": "The catch-up card saved my morning. Could it include birthdays of next week?",
    "seoul_nights": "Please add more indie bands to the catalog. Happy to send a list!",
}


async def load_samples(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        reported_user = User(
            issuer=DEV_ISSUER,
            subject="reseller",
            handle="cheap_tix_4u",
            bio="Front row tickets for every tour. Pay first, no refunds. DM me!!!",
            created_at=now,
        )
        session.add(reported_user)
        posts = await session.exec(
            select(Post.id)
            .filter_by(author_id=get_sample_user_id("purple_hour"))
            .order_by(col(Post.created_at).desc())
            .limit(1)
        )
        user_report = CreateReportInput(
            target_type=ReportTargetType.USER, target_id=reported_user.id, reason=ReportReason.SPAM
        )
        post_report = CreateReportInput(
            target_type=ReportTargetType.POST, target_id=posts.one(), reason=ReportReason.OTHER
        )
        reports = [
            ("carat_cam", post_report),
            ("candy_bong", user_report),
            ("my_winter", user_report),
        ]
        for age_hours, (handle, report) in enumerate(reports, start=1):
            created_at = now - timedelta(hours=age_hours)
            await create_report(
                session, report, reporter_id=get_sample_user_id(handle), now=created_at
            )

        for age_hours, (handle, text) in enumerate(FEEDBACK_BY_HANDLE.items(), start=2):
            sent_at = now - timedelta(hours=age_hours)
            user_id = get_sample_user_id(handle)
            session.add(Feedback(user_id=user_id, text=text, created_at=sent_at, mailed_at=sent_at))

        blocked_term = await create_blocked_term(session, "free followers", now=now)
        session.add(
            AuditEntry(
                editor_id=get_sample_user_id("fanchant_desk"),
                action="create_blocked_term",
                target_id=str(blocked_term.id),
                target_label=blocked_term.term,
                created_at=now,
            )
        )
