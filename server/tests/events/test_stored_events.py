import pytest

from tests.events.requests import find_events, list_events
from tests.factories import create_artist

FIELDS = {
    "artistId": "twice",
    "kind": "comeback",
    "title": "TWICE comeback",
    "date": "2027-03-12",
    "time": "13:00",
}


@pytest.fixture
async def comeback(editor_client, session):
    await create_artist(session)
    return (await editor_client.post("/editor/events", json=FIELDS)).json()


async def test_time_is_entered_in_kst_and_returned_in_utc(guest_client, comeback):
    [event] = await list_events(guest_client, "2027-03-12")

    assert event["startsAt"] == "2027-03-12T04:00:00Z"


async def test_midnight_is_not_an_all_day_event(editor_client, comeback):
    response = await editor_client.post("/editor/events", json=FIELDS | {"time": "00:00"})

    assert response.json()["startsAt"] == "2027-03-11T15:00:00Z"


async def test_artist_filter_leaves_out_other_artists(guest_client, comeback):
    assert await list_events(guest_client, "2027-03-12", artists=["bts"]) == []


async def test_lookup_returns_a_moved_event(editor_client, guest_client, comeback):
    changes = {"date": "2029-04-02", "time": None}
    await editor_client.put(f"/editor/events/{comeback['id']}", json=FIELDS | changes)

    events = await find_events(guest_client, [comeback["id"]])

    assert events == [comeback | {"date": "2029-04-02", "startsAt": None}]


async def test_lookup_leaves_out_a_deleted_event(editor_client, guest_client, comeback):
    await editor_client.delete(f"/editor/events/{comeback['id']}")

    assert await find_events(guest_client, [comeback["id"]]) == []


async def test_lookup_ignores_malformed_ids(guest_client):
    assert await find_events(guest_client, ["", "birthday.0000", "not-a-uuid"]) == []


@pytest.mark.parametrize(("period", "expected_count"), [("upcoming", 1), ("past", 0)])
async def test_editor_list_filters_by_period(editor_client, comeback, period, expected_count):
    response = await editor_client.get("/editor/events", params={"period": period})

    assert len(response.json()["items"]) == expected_count


@pytest.mark.parametrize("last_date", ["2026-12-31", "2030-01-01", "soon"])
async def test_invalid_range_returns_422(guest_client, last_date):
    response = await guest_client.get("/events", params={"from": "2027-01-01", "to": last_date})

    assert response.status_code == 422


@pytest.mark.parametrize("changes", [{"time": "13:00Z"}, {"date": "0001-01-01"}, {"title": " "}])
async def test_invalid_event_returns_422(editor_client, changes):
    response = await editor_client.post("/editor/events", json=FIELDS | changes)

    assert response.status_code == 422
