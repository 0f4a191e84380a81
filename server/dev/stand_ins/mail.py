from dataclasses import asdict

import structlog

from fanchant.adapters.mail import Mail

logger = structlog.get_logger()


class LogMailer:
    """Writes mail to the log."""

    async def send_mail(self, mail: Mail) -> None:
        logger.info("mail_sent", **asdict(mail))
