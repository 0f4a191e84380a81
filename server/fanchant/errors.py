"""Errors that reach clients as {code, message}. Features subclass these with their own codes."""


class ApiError(Exception):
    status_code: int
    code: str


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class HandleRequiredError(ForbiddenError):
    code = "handle_required"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class UserBlockedError(ForbiddenError):
    code = "user_blocked"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: float) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
