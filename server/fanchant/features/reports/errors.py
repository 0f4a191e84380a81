from fanchant.errors import InvalidInputError


class SelfReportError(InvalidInputError):
    code = "self_report"
