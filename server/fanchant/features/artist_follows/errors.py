from fanchant.errors import ConflictError


class ArtistFollowLimitError(ConflictError):
    code = "artist_follow_limit"
