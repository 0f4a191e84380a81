import pytest

from tests.giveaways.requests import (
    GIVEAWAY_BODY,
    create_draft,
    enter_giveaway,
    get_editor_giveaway,
    get_giveaway,
    update_giveaway,
)
from tests.media.requests import upload_media
from tests.requests import list_items


async def repeat_giveaway(editor_client, giveaway_id):
    return (await editor_client.post(f"/editor/giveaways/{giveaway_id}/repeat")).json()


async def test_draft_is_hidden_from_fans(editor_client, fan_client):
    draft_id = await create_draft(editor_client)

    assert await list_items(fan_client, "/giveaways") == []
    assert (await fan_client.get(f"/giveaways/{draft_id}")).status_code == 404


async def test_default_rules_disclaim_the_app_stores(guest_client, giveaway_id):
    giveaway = await get_giveaway(guest_client, giveaway_id)

    assert "Apple and Google are not sponsors" in giveaway["rules"]


async def test_terms_of_a_draft_can_change(editor_client):
    draft_id = await create_draft(editor_client)

    await update_giveaway(editor_client, draft_id, winnerCount=5)

    assert (await get_editor_giveaway(editor_client, draft_id))["winnerCount"] == 5


@pytest.mark.parametrize(
    "change",
    [{"rules": "New"}, {"prize": "New"}, {"winnerCount": 2}, {"endsAt": "2027-03-01T00:00:00Z"}],
)
async def test_terms_freeze_at_opening(editor_client, giveaway_id, change):
    response = await update_giveaway(editor_client, giveaway_id, **change)

    assert response.json()["code"] == "giveaway_terms_frozen"


async def test_title_can_change_after_opening(editor_client, giveaway_id):
    await update_giveaway(editor_client, giveaway_id, title="Signed vinyl")

    assert (await get_giveaway(editor_client, giveaway_id))["title"] == "Signed vinyl"


async def test_second_opening_cannot_replace_the_seed(editor_client, giveaway_id):
    response = await editor_client.post(f"/editor/giveaways/{giveaway_id}/open")

    assert response.json()["code"] == "giveaway_wrong_status"


async def test_draft_that_has_ended_cannot_open(editor_client, clock):
    draft_id = await create_draft(editor_client)
    clock.advance(days=1)

    response = await editor_client.post(f"/editor/giveaways/{draft_id}/open")

    assert response.json()["code"] == "giveaway_end_passed"


@pytest.mark.parametrize("ends_at", ["0001-01-01T00:00:00+09:00", "9999-12-31T00:00:00Z"])
async def test_out_of_range_end_is_refused(editor_client, ends_at):
    body = GIVEAWAY_BODY | {"endsAt": ends_at}

    assert (await editor_client.post("/editor/giveaways", json=body)).status_code == 422


async def test_unknown_artist_is_refused(editor_client):
    body = GIVEAWAY_BODY | {"artistId": "nobody"}

    assert (await editor_client.post("/editor/giveaways", json=body)).status_code == 404


async def test_giveaway_without_entries_can_be_deleted(editor_client, giveaway_id):
    await editor_client.delete(f"/editor/giveaways/{giveaway_id}")

    assert await list_items(editor_client, "/editor/giveaways") == []


async def test_giveaway_with_entries_cannot_be_deleted(editor_client, fan_client, giveaway_id):
    await enter_giveaway(fan_client, giveaway_id)

    response = await editor_client.delete(f"/editor/giveaways/{giveaway_id}")

    assert response.json()["code"] == "giveaway_has_entries"


@pytest.mark.parametrize(
    ("elapsed_days", "expected_end"), [(0, "2027-01-16T12:00:00Z"), (10, "2027-01-23T12:00:00Z")]
)
async def test_repeat_is_a_draft_in_the_next_future_week(
    editor_client, giveaway_id, clock, elapsed_days, expected_end
):
    clock.advance(days=elapsed_days)

    repeat = await repeat_giveaway(editor_client, giveaway_id)

    assert (repeat["status"], repeat["endsAt"], repeat["seedHash"]) == ("draft", expected_end, None)


async def test_deleting_a_repeat_keeps_the_shared_image(editor_client):
    image = await upload_media(editor_client, purpose="editorial")
    original_id = await create_draft(editor_client, imageKey=image["key"])
    repeat = await repeat_giveaway(editor_client, original_id)

    await editor_client.delete(f"/editor/giveaways/{repeat['id']}")

    assert (await editor_client.get(repeat["imageUrl"])).status_code == 200
