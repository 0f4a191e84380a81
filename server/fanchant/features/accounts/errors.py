from fanchant.errors import ConflictError


class HandleTakenError(ConflictError):
    code = "handle_taken"


class HandleReservedError(ConflictError):
    code = "handle_reserved"
