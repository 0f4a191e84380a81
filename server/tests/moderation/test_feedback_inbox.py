from tests.requests import list_items


async def test_feedback_is_listed_with_its_sender(editor_client, fan_client, fan):
    await fan_client.post("/feedback", json={"text": "Please add more bands"})

    [entry] = await list_items(editor_client, "/editor/feedback")

    assert (entry["handle"], entry["text"]) == (fan.handle, "Please add more bands")


async def test_feedback_of_a_deleted_account_has_no_handle(editor_client, fan_client):
    await fan_client.post("/feedback", json={"text": "Goodbye"})
    await fan_client.delete("/me")

    [entry] = await list_items(editor_client, "/editor/feedback")

    assert entry["handle"] is None
