from fanchant.errors import InvalidInputError


class MediaUnavailableError(InvalidInputError):
    code = "media_unavailable"
