from fanchant.errors import ForbiddenError


class LikedGridPrivateError(ForbiddenError):
    code = "liked_grid_private"
