from fanchant.errors import ConflictError


class LinkExistsError(ConflictError):
    code = "link_exists"
