from typing import Protocol


class SourceFetcher(Protocol):
    """Downloads RSS and Atom documents."""


class HttpSourceFetcher:
    def __init__(self, allowed_hosts: list[str]) -> None:
        self.allowed_hosts = allowed_hosts
