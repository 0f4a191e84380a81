import pytest

from tests.factories import create_content_item, create_post, create_user


@pytest.fixture
async def item(session):
    return await create_content_item(session)


@pytest.fixture
async def post(session, fan):
    return await create_post(session, fan)


@pytest.fixture(params=["content", "post"])
def target(request, item, post):
    return item if request.param == "content" else post


@pytest.fixture
async def third_fan(session):
    return await create_user(session, handle="third_fan")


@pytest.fixture
async def third_fan_client(create_client, third_fan):
    return await create_client(third_fan)
