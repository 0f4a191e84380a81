from fanchant.errors import ForbiddenError


class MutualFollowRequiredError(ForbiddenError):
    code = "mutual_follow_required"
