from fanchant.settings import Settings


class SampleSourceFetcher:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
