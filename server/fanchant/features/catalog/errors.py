from fanchant.errors import ConflictError, InvalidInputError


class ArtistAlreadyExistsError(ConflictError):
    code = "artist_already_exists"


class EntertainmentProfileError(ConflictError):
    code = "entertainment_profile_fixed"


class InvalidSoloProfileError(InvalidInputError):
    code = "invalid_solo_profile"
