"""Converts exceptions to the API's {code, message} responses."""

import math
from http import HTTPStatus

import structlog
from asgi_correlation_id import correlation_id
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fanchant.api.schemas import ApiOutput
from fanchant.errors import ApiError, InvalidInputError, RateLimitedError, UnavailableError

REQUEST_ERRORS = (ApiError, RequestValidationError, DataError, OperationalError, PoolTimeoutError)
# A socket handler validates its own payload, which raises pydantic's error.
EXPECTED_ERRORS = (*REQUEST_ERRORS, ValidationError)

logger = structlog.get_logger()


class ErrorResponse(ApiOutput):
    code: str
    message: str


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError() | ValidationError():
            details = [
                f"{'.'.join(map(str, entry['loc']))}: {entry['msg']}" for entry in error.errors()
            ]
            return InvalidInputError("; ".join(details))
        case DataError():
            return InvalidInputError("a value is out of range or contains U+0000")
        case _:
            logger.error("database_unavailable", exc_info=error)
            return UnavailableError("the database did not complete the request")


async def handle_request_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    headers = {}
    if isinstance(api_error, RateLimitedError):
        headers["Retry-After"] = str(math.ceil(api_error.retry_after_seconds))
    body = ErrorResponse(code=api_error.code, message=str(api_error))
    return JSONResponse(body.model_dump(), api_error.status_code, headers)


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    # The name of status 413 changed in Python 3.13.
    name = "CONTENT_TOO_LARGE" if error.status_code == 413 else HTTPStatus(error.status_code).name
    body = ErrorResponse(code=name.lower(), message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """Starlette raises the error again after this response, and uvicorn logs it."""
    body = ErrorResponse(code="internal_error", message=f"request_id={correlation_id.get()} failed")
    return JSONResponse(body.model_dump(), 500)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in REQUEST_ERRORS:
        app.add_exception_handler(error_type, handle_request_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.add_exception_handler(Exception, handle_unexpected_error)
