from fanchant.errors import InvalidInputError


class TooManyHashtagsError(InvalidInputError):
    code = "too_many_hashtags"
