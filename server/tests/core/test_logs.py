import pytest
from pydantic import TypeAdapter, ValidationError

from fanchant.logs import format_traceback, redact_library_message

SECRET = "see you at gate 7"


def test_traceback_omits_the_input_of_a_validation_error():
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(int).validate_python(SECRET)

    assert SECRET not in format_traceback(raised.value)


def test_traceback_names_the_cause_without_its_message():
    error = RuntimeError(SECRET)
    error.__cause__ = KeyError(SECRET)

    assert format_traceback(error) == "builtins.KeyError\nbuiltins.RuntimeError\n"


def test_traceback_names_the_members_of_a_group_without_their_messages():
    error = ExceptionGroup(SECRET, [KeyError(SECRET)])

    assert format_traceback(error) == "builtins.ExceptionGroup\nbuiltins.KeyError\n"


def test_library_message_loses_the_signature_of_a_url():
    event = {"event": "Retrying https://s3.example/private/a?X-Amz-Signature=1f in 1 second"}

    redacted_event = redact_library_message(None, "warning", event)

    assert redacted_event["event"] == "Retrying https://s3.example/private/a in 1 second"


def test_asyncio_message_loses_the_quoted_exception():
    event = {"event": f"Task exception was never retrieved\nfuture: <Task {KeyError(SECRET)!r}>"}

    redacted_event = redact_library_message(None, "error", event)

    assert redacted_event["event"] == "Task exception was never retrieved"
