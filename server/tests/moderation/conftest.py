import pytest

from tests.factories import create_post
from tests.moderation.requests import report_target


@pytest.fixture
async def reported_post(session, fan, other_fan_client):
    post = await create_post(session, fan, caption="Buy followers")
    await report_target(other_fan_client, "post", post.id)
    return post
