import asyncio

import pytest
from typer.testing import CliRunner

from fanchant.cli import app
from tests.requests import get_json


@pytest.fixture
def run_command(database_url):
    # A command starts its own event loop, so it needs its own thread.
    return lambda *arguments: asyncio.to_thread(
        CliRunner().invoke, app, arguments, env={"DATABASE_URL": database_url}
    )


async def test_grant_applies_to_an_open_session(run_command, fan_client):
    await run_command("grant-editor", "@fan")

    assert (await get_json(fan_client, "/me"))["role"] == "editor"


async def test_revocation_applies_to_an_open_session(run_command, editor_client):
    await run_command("revoke-editor", "desk")

    assert (await editor_client.get("/editor/audit-log")).status_code == 403


async def test_unknown_handle_exits_with_an_error(run_command):
    result = await run_command("grant-editor", "nobody")

    assert result.exit_code == 1
    assert "handle=nobody" in result.output
