from dataclasses import dataclass
from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from fanchant.settings import ProductionSettings

IMPLICIT_TLS_PORT = 465
TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str
    reply_to: str | None = None


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send mail as plain text. Raises when the mail server does not accept it."""


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        has_implicit_tls = settings.mail_port == IMPLICIT_TLS_PORT
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.mail_server,
                MAIL_PORT=settings.mail_port,
                MAIL_SSL_TLS=has_implicit_tls,
                MAIL_STARTTLS=settings.mail_starttls and not has_implicit_tls,
                MAIL_USERNAME=settings.mail_username,
                MAIL_PASSWORD=settings.mail_password,
                USE_CREDENTIALS=bool(settings.mail_username),
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Fanchant",
                TIMEOUT=TIMEOUT_SECONDS,
            )
        )

    async def send_mail(self, mail: Mail) -> None:
        await self.client.send_message(
            MessageSchema(
                recipients=[mail.recipient],
                reply_to=[mail.reply_to] if mail.reply_to else [],
                subject=mail.subject,
                body=mail.body,
                subtype=MessageType.plain,
            )
        )
