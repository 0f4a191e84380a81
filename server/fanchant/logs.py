"""Writes every log record as one JSON object, without credentials or text that users typed."""

import logging
import re
import traceback

import psycopg
import structlog
from asgi_correlation_id import correlation_id
from structlog.typing import EventDict, Processor, WrappedLogger

from fanchant.errors import UnavailableError

LEVEL_BY_LOGGER_NAME = {
    # scheduler.py logs each job run.
    "celery.app.trace": logging.WARNING,
    "celery.worker.strategy": logging.WARNING,
    # Without a level, these two add a plain-text handler.
    "engineio.server": logging.ERROR,
    "socketio.server": logging.ERROR,
    # The address of a source can contain a key.
    "httpx": logging.WARNING,
}

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"']+")


def add_request_id(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if request_id := correlation_id.get():
        event["request_id"] = request_id
    return event


def redact_library_message(
    _logger: WrappedLogger, _method_name: str, event: EventDict
) -> EventDict:
    """Drop query strings, and the further lines in which asyncio and pydantic quote values."""
    first_line = event["event"].strip().partition("\n")[0]
    event["event"] = QUERY_STRING_PATTERN.sub("", first_line)
    return event


def describe_error(error: BaseException) -> str:
    """Return what is safe to log. Most messages can quote a row, an input or an address."""
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    match error:
        case UnavailableError() | psycopg.OperationalError(sqlstate=None):
            return f"{name}: {error}"
        case psycopg.Error():
            return f"{name}: sqlstate={error.sqlstate} constraint={error.diag.constraint_name}"
        case OSError(errno=int()):
            return f"{name}: errno={error.errno}"
        case _:
            return name


def list_error_chain(error: BaseException | None) -> list[BaseException]:
    """Return the causes of error, the earliest first, and then error."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.insert(0, error)
        error = error.__cause__ or error.__context__
    return chain


def format_traceback(error: BaseException) -> str:
    lines = []
    for chained_error in list_error_chain(error):
        lines += traceback.format_tb(chained_error.__traceback__)
        lines.append(f"{describe_error(chained_error)}\n")
        if isinstance(chained_error, BaseExceptionGroup):
            lines += map(format_traceback, chained_error.exceptions)
    return "".join(lines)


def route_library_loggers() -> None:
    logging.captureWarnings(True)
    for name, level in LEVEL_BY_LOGGER_NAME.items():
        logging.getLogger(name).setLevel(level)
    # uvicorn installs plain-text handlers before it imports the application.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # RequestLogMiddleware replaces the access log.
    logging.getLogger("uvicorn.access").disabled = True


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(lambda exc_info: format_traceback(exc_info[1])),
        add_request_id,
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(),
            foreign_pre_chain=[redact_library_message, *processors],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    route_library_loggers()
