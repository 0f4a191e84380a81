from fanchant.errors import InvalidInputError


class BlockedTermError(InvalidInputError):
    code = "blocked_term"
