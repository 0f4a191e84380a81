class SampleMusicCatalog:
    def __init__(self, public_url: str) -> None:
        self.public_url = public_url
