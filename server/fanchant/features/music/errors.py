from fanchant.errors import UnavailableError


class AlbumsUnavailableError(UnavailableError):
    code = "albums_unavailable"
