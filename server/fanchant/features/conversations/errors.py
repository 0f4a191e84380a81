from fanchant.errors import ConflictError, ForbiddenError


class FollowRequiredError(ForbiddenError):
    code = "follow_required"


class GroupAdminRequiredError(ForbiddenError):
    code = "group_admin_required"


class GroupFullError(ConflictError):
    code = "group_full"
