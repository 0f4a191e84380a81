from typing import Protocol

from fanchant.settings import ProductionSettings


class MediaStorage(Protocol):
    """Stores uploaded media."""


class S3MediaStorage:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings
