from fanchant.errors import ConflictError


class CursorExpiredError(ConflictError):
    code = "cursor_expired"
