from typing import Protocol

from fanchant.settings import ProductionSettings


class IdentityProvider(Protocol):
    """Verifies ID tokens and exchanges authorization codes."""


class GoogleIdentityProvider:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings
