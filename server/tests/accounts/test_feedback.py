import dataclasses

import pytest
from sqlmodel import select

from fanchant.adapters.mail import Mail, SmtpMailer
from fanchant.features.accounts.tasks import purge_deleted_accounts
from fanchant.features.feedback.routes import FEEDBACK_RATE_LIMIT
from fanchant.features.feedback.tasks import mail_pending_feedback
from fanchant.models.feedback import Feedback
from tests.fixtures.application import NOW
from tests.requests import get_error, get_json


class RecordingMailer:
    def __init__(self):
        self.is_reachable = True
        self.mails = []

    async def send_mail(self, mail):
        if not self.is_reachable:
            raise ConnectionError
        self.mails.append(mail)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def adapters(adapters, mailer):
    return dataclasses.replace(adapters, mailer=mailer)


async def send_feedback(client, **fields):
    return await client.post("/feedback", json={"text": "Please add KARD", **fields})


async def test_guest_reads_the_support_address(guest_client, settings):
    assert await get_json(guest_client, "/support") == {"email": settings.support_email}


async def test_feedback_queues_the_mail_job(fan_client, adapters):
    await send_feedback(fan_client)

    assert adapters.job_queue.job_names == ["mail_pending_feedback"]


async def test_feedback_is_mailed_to_the_support_address(fan_client, runtime, mailer, settings):
    await send_feedback(fan_client, replyEmail="fan@mail.example")

    await mail_pending_feedback(runtime, NOW)

    [mail] = mailer.mails
    assert (mail.recipient, mail.reply_to) == (settings.support_email, "fan@mail.example")
    assert mail.subject == "Fanchant feedback from @fan"
    assert mail.body.startswith("Please add KARD")


async def test_feedback_is_mailed_once(fan_client, runtime, mailer):
    await send_feedback(fan_client)
    await mail_pending_feedback(runtime, NOW)

    await mail_pending_feedback(runtime, NOW)

    assert len(mailer.mails) == 1


async def test_failed_mail_is_sent_by_the_next_scan(fan_client, runtime, mailer):
    await send_feedback(fan_client)
    mailer.is_reachable = False
    await mail_pending_feedback(runtime, NOW)

    mailer.is_reachable = True
    await mail_pending_feedback(runtime, NOW)

    assert len(mailer.mails) == 1


@pytest.mark.parametrize(
    "fields",
    [{"text": " "}, {"text": "a" * 2_001}, {"replyEmail": "a@b.example\nBcc: c@d.example"}],
    ids=["blank", "too long", "malformed address"],
)
async def test_invalid_feedback_returns_422(fan_client, fields):
    assert (await send_feedback(fan_client, **fields)).status_code == 422


async def test_feedback_over_the_rate_limit_returns_429(fan_client):
    for _ in range(FEEDBACK_RATE_LIMIT.amount):
        await send_feedback(fan_client)

    assert get_error(await send_feedback(fan_client)) == (429, "rate_limited")


async def test_purge_makes_feedback_anonymous(fan_client, runtime, session):
    await send_feedback(fan_client, replyEmail="fan@mail.example")
    await fan_client.delete("/me")

    await purge_deleted_accounts(runtime, NOW)

    feedback = (await session.exec(select(Feedback))).one()
    assert (feedback.user_id, feedback.reply_email) == (None, None)


async def test_smtp_mailer_addresses_the_message(production_settings):
    mailer = SmtpMailer(production_settings)
    mailer.client.config.SUPPRESS_SEND = 1
    mail = Mail("support@fanchant.example", "Feedback", "안녕하세요", reply_to="fan@mail.example")

    with mailer.client.record_messages() as messages:
        await mailer.send_mail(mail)

    [message] = messages
    assert "support@fanchant.example" in message["To"]
    assert "fan@mail.example" in message["Reply-To"]
