"""The application runs on the stand-in adapters, so no generated URL is fetched.

A round sends one case of every operation as each role, so it reads what earlier rounds wrote.
"""

import dataclasses
import os
from contextlib import suppress
from itertools import zip_longest
from unittest.mock import AsyncMock

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.core.control import SkipTest

from dev.preparation import prepare_data
from dev.stand_ins.source_fetcher import SampleSourceFetcher
from dev.test_logins import get_sample_user_id
from fanchant.adapters.rate_limiter import RateLimiter
from fanchant.models.users import User
from tests.engagement.requests import create_comment
from tests.factories import create_content_item, create_user
from tests.fuzzing.replacement import ValueReplacer
from tests.media.requests import create_upload, put_file, upload_media
from tests.moderation.requests import report_target

VALID_CASE_COUNT = int(os.environ.get("FUZZ_CASE_COUNT", "6"))
CASE_COUNT_BY_MODE = {
    GenerationMode.POSITIVE: VALID_CASE_COUNT,
    GenerationMode.NEGATIVE: VALID_CASE_COUNT // 3,
}
# The first round replaces every value that has a valid replacement.
LATER_REPLACEMENT_PROBABILITY = 0.85
SESSION_ENDING_LABELS = {"DELETE /auth/session", "DELETE /me"}
# Dismiss, remove and suspend.
REPORT_DECISION_COUNT = 3


@pytest.fixture
def adapters(adapters, settings):
    """Without rate limits and the system time, on which responses would otherwise depend."""
    return dataclasses.replace(
        adapters,
        rate_limiter=AsyncMock(RateLimiter),
        source_fetcher=SampleSourceFetcher(settings, adapters.get_now),
    )


@pytest.fixture
async def sample_data(runtime):
    await prepare_data(runtime)


@pytest.fixture
async def fan(session, sample_data):
    return await session.get(User, get_sample_user_id("purple_hour"))


@pytest.fixture
async def editor(session, sample_data):
    return await session.get(User, get_sample_user_id("fanchant_desk"))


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


@pytest.fixture
def rounds(api):
    """The cases of each round. Deletions come last."""
    schema = schemathesis.openapi.from_dict(api.openapi())
    operations = [result.ok() for result in schema.get_all_operations()]
    operations.sort(key=lambda operation: operation.method.upper() == "DELETE")
    cases_per_operation = [
        [case for mode in CASE_COUNT_BY_MODE for case in generate_cases(operation, mode)]
        for operation in operations
    ]
    return [list(filter(None, cases)) for cases in zip_longest(*cases_per_operation)]


@pytest.fixture
def create_single_use_rows(session, create_client, fan_client, editor_client):
    """Return a function that creates the uploads and reports that one round uses up."""

    async def create_single_use_rows():
        await upload_media(fan_client, purpose="avatar")
        await upload_media(fan_client, purpose="post")
        await upload_media(editor_client, purpose="editorial")
        await put_file(fan_client, await create_upload(fan_client, purpose="message"))
        item = await create_content_item(session)
        author_client = await create_client(await create_user(session))
        for _ in range(REPORT_DECISION_COUNT):
            comment = await create_comment(author_client, item)
            await report_target(fan_client, "comment", comment["id"])

    return create_single_use_rows


@pytest.fixture
def value_replacer(session):
    return ValueReplacer(session)


@pytest.fixture
def send_case(session, create_client, value_replacer):
    async def send_case(case, client, viewer_id):
        operation = case.operation
        if viewer_id and operation.label in SESSION_ENDING_LABELS:
            client = await create_client(await create_user(session))
        parts = {
            name: await value_replacer.replace_fields(getattr(case, name), operation, viewer_id)
            for name in ("path_parameters", "query", "body")
        }
        valid_case = operation.Case(**parts, media_type=case.media_type)
        request = requests.Request(**valid_case.as_transport_kwargs(str(client.base_url))).prepare()
        return await client.request(
            request.method, request.url, content=request.body, headers=dict(request.headers)
        )

    return send_case


async def test_generated_requests_reach_every_handler_without_a_5xx(
    fan,
    editor,
    guest_client,
    fan_client,
    editor_client,
    rounds,
    create_single_use_rows,
    value_replacer,
    send_case,
    subtests,
):
    client_by_viewer_id = {None: guest_client, fan.id: fan_client, editor.id: editor_client}
    labels_without_success = {case.operation.label for case in rounds[0]}

    for round_index, cases in enumerate(rounds):
        await create_single_use_rows()
        for viewer_id, client in client_by_viewer_id.items():
            for case in cases:
                # The router refuses the other roles whatever the input, so one round is enough.
                if round_index > 0 and case.path.startswith("/editor") and viewer_id != editor.id:
                    continue
                with subtests.test(case.operation.label):
                    response = await send_case(case, client, viewer_id)
                    assert not response.is_server_error, (response.url, response.request.content)
                    if response.is_success:
                        labels_without_success.discard(case.operation.label)
        value_replacer.probability = LATER_REPLACEMENT_PROBABILITY

    assert labels_without_success == set()
