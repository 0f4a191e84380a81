from fanchant.errors import ConflictError


class SourceExistsError(ConflictError):
    code = "source_exists"
