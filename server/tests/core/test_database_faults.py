import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from fanchant.database import build_psycopg_url, create_request_engine
from fanchant.models.content import ContentItem
from fanchant.models.likes import Like
from fanchant.models.messages import Message
from tests.factories import count_rows, create_content_item
from tests.messages import chat

TRANSIENT_CONDITIONS = ["deadlock_detected", "query_canceled", "serialization_failure"]


@pytest.fixture
async def like_body(session):
    item = await create_content_item(session)
    return {"targetType": "content", "targetId": str(item.id)}


@pytest.mark.parametrize("condition_name", TRANSIENT_CONDITIONS)
async def test_transient_failure_returns_503(fan_client, like_body, fail_writes, condition_name):
    await fail_writes(ContentItem, condition_name)

    response = await fan_client.post("/likes", json=like_body)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_deadlock_on_the_count_stores_no_like(fan_client, session, like_body, fail_writes):
    await fail_writes(ContentItem, "deadlock_detected")

    await fan_client.post("/likes", json=like_body)

    assert await count_rows(session, Like) == 0


async def test_deadlocked_send_is_acknowledged_as_unavailable(
    session, connect_socket, fan, fail_writes
):
    open_chat_id = await chat.create_open_chat(session)
    await fail_writes(Message, "deadlock_detected")

    ack = await chat.send_message(await connect_socket(fan), open_chat_id)

    assert ack["error"]["code"] == "unavailable"


async def test_request_statement_is_cancelled_at_the_timeout(database_url):
    engine = create_request_engine(database_url, pool_size=1, timeout_ms=500)

    async with engine.connect() as connection:
        with pytest.raises(OperationalError, match="statement timeout"):
            await connection.execute(select(func.pg_sleep(60)))
    await engine.dispose()


def test_database_url_overrides_a_connection_default():
    url = build_psycopg_url("postgresql://database.example/fanchant?connect_timeout=30")

    assert url.query["connect_timeout"] == "30"
