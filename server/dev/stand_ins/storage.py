from pathlib import Path


class DirectoryMediaStorage:
    def __init__(self, directory: Path, public_url: str) -> None:
        self.directory = directory
        self.public_url = public_url
