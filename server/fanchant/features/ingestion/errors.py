from fanchant.adapters.source_fetcher import SourceError


class NotAFeedError(SourceError):
    code = "source_not_a_feed"
