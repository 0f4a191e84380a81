from fanchant.errors import ConflictError


class MuteLimitError(ConflictError):
    code = "mute_limit_reached"
