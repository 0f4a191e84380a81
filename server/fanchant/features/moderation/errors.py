from fanchant.errors import ConflictError


class ReportsResolvedError(ConflictError):
    code = "reports_already_resolved"


class ArticleRemovalError(ConflictError):
    code = "report_target_is_article"


class NotSuspendableError(ConflictError):
    code = "author_not_suspendable"
