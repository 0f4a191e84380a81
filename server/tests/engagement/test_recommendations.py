import pytest

from fanchant.features.recommendations.purge import purge_user_rows
from fanchant.models.recommendations import Recommendation
from tests.engagement.requests import build_reference, list_notifications
from tests.factories import count_rows, create_follow
from tests.requests import list_items


@pytest.fixture(autouse=True)
async def mutual_follow(session, fan, other_fan):
    await create_follow(session, fan, other_fan)
    await create_follow(session, other_fan, fan)


async def send_recommendation(client, target, recipient):
    body = {**build_reference(target), "recipientId": str(recipient.id)}
    return await client.post("/recommendations", json=body)


async def list_recipients(client, target):
    return await list_items(client, "/recommendations/recipients", **build_reference(target))


async def test_recommendation_notifies_the_recipient(
    fan_client, other_fan, other_fan_client, target
):
    await send_recommendation(fan_client, target, other_fan)

    [notification] = await list_notifications(other_fan_client)

    assert (notification["type"], notification["targetId"]) == ("recommend", str(target.id))


async def test_repeated_recommendation_notifies_once(
    fan_client, other_fan, other_fan_client, clock, item
):
    await send_recommendation(fan_client, item, other_fan)
    clock.advance(hours=2)

    await send_recommendation(fan_client, item, other_fan)

    assert len(await list_notifications(other_fan_client)) == 1


async def test_recommendation_needs_a_mutual_follow(session, fan, fan_client, third_fan, item):
    await create_follow(session, fan, third_fan)

    response = await send_recommendation(fan_client, item, third_fan)

    assert response.json()["code"] == "mutual_follow_required"


async def test_recipients_are_mutual_follows(session, fan, fan_client, third_fan, item):
    await create_follow(session, fan, third_fan)

    [recipient] = await list_recipients(fan_client, item)

    assert recipient["user"]["handle"] == "other_fan"


async def test_recipient_is_marked_per_target(fan_client, other_fan, item, post):
    await send_recommendation(fan_client, item, other_fan)

    [item_recipient] = await list_recipients(fan_client, item)
    [post_recipient] = await list_recipients(fan_client, post)

    assert (item_recipient["isRecommended"], post_recipient["isRecommended"]) == (True, False)


async def test_purge_deletes_sent_and_received_recommendations(
    session, fan, fan_client, other_fan, other_fan_client, item
):
    await send_recommendation(fan_client, item, other_fan)
    await send_recommendation(other_fan_client, item, fan)

    await purge_user_rows(session, fan.id)

    assert await count_rows(session, Recommendation) == 0
