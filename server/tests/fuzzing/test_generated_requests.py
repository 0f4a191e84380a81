"""The application runs on the stand-in adapters, so no generated URL is fetched."""

import dataclasses
from contextlib import suppress
from itertools import groupby
from unittest.mock import AsyncMock

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.core.control import SkipTest

from dev.preparation import prepare_data
from dev.test_logins import get_sample_user_id
from fanchant.adapters.rate_limiter import RateLimiter
from fanchant.models.users import User
from tests.fuzzing.stored_ids import IdReplacer, load_stored_ids

CASE_COUNT_BY_MODE = {GenerationMode.POSITIVE: 6, GenerationMode.NEGATIVE: 2}
HANDLE_BY_ROLE = {"guest": None, "fan": "purple_hour", "editor": "fanchant_desk"}


@pytest.fixture
def adapters(adapters):
    """Without rate limits, whose 429 would depend on the machine's speed."""
    return dataclasses.replace(adapters, rate_limiter=AsyncMock(RateLimiter))


def generate_cases(operation, mode):
    cases = []

    @hypothesis.seed(0)
    @hypothesis.settings(
        max_examples=CASE_COUNT_BY_MODE[mode], suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    # An operation without parameters has no invalid request.
    with suppress(hypothesis.errors.Unsatisfiable, SkipTest):
        collect_case()
    return cases


@pytest.fixture(scope="module")
def cases(shared_api):
    """Deletions come last, and DELETE /me last of all."""
    schema = schemathesis.openapi.from_dict(shared_api.openapi())
    operations = [result.ok() for result in schema.get_all_operations()]
    operations.sort(key=lambda entry: (entry.method.upper() == "DELETE", entry.path == "/me"))
    return [
        case
        for operation in operations
        for mode in CASE_COUNT_BY_MODE
        for case in generate_cases(operation, mode)
    ]


async def send_case(client, case, id_replacer):
    case_with_ids = case.operation.Case(
        path_parameters=id_replacer.replace_ids(case.path_parameters, case.path),
        query=id_replacer.replace_ids(case.query, case.path),
        body=id_replacer.replace_ids(case.body, case.path),
        media_type=case.media_type,
    )
    request = requests.Request(**case_with_ids.as_transport_kwargs(str(client.base_url))).prepare()
    return await client.request(
        request.method, request.url, content=request.body, headers=dict(request.headers)
    )


async def test_no_generated_request_returns_5xx(
    runtime, session, guest_client, create_client, cases, subtests
):
    """The roles are subtests, which share the seconds that the cases and sample data take."""
    await prepare_data(runtime)
    id_replacer = IdReplacer(await load_stored_ids(session))

    for role, handle in HANDLE_BY_ROLE.items():
        user = await session.get(User, get_sample_user_id(handle)) if handle else None
        for label, operation_cases in groupby(cases, lambda case: case.operation.label):
            # DELETE /auth/session ends the session of its client.
            client = await create_client(user) if user else guest_client
            with subtests.test(label, role=role):
                for case in operation_cases:
                    response = await send_case(client, case, id_replacer)
                    assert not response.is_server_error, (response.url, response.request.content)
