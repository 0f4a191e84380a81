from typing import Protocol


class MusicCatalog(Protocol):
    """Reads an artist's discography."""


class MusicBrainzCatalog:
    def __init__(self, base_url: str, *, contact_email: str) -> None:
        self.base_url = base_url
        self.contact_email = contact_email
