from typing import Protocol

from fanchant.settings import ProductionSettings


class Mailer(Protocol):
    """Sends plain-text mail."""


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings
