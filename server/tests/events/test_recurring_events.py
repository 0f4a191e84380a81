from datetime import date

import pytest

from fanchant.features.events.recurrences import format_ordinal
from fanchant.models.artists import ArtistMember
from tests.events.requests import find_events, list_events
from tests.factories import create_artist, create_missing_artists, insert_row
from tests.fixtures.application import NOW


async def create_member(session, artist_id, name, birth_date, **fields):
    await create_missing_artists(session, [artist_id])
    member = ArtistMember(
        artist_id=artist_id, position=0, name=name, birth_date=birth_date, **fields
    )
    return await insert_row(session, member)


@pytest.fixture
async def soloist_in_group(session):
    birth_date = date(1996, 1, 16)
    await create_artist(session, "jennie", name="JENNIE", birth_date=birth_date)
    await create_member(session, "blackpink", "Jennie Kim", birth_date, solo_artist_id="jennie")


async def test_birthday_recurs_as_an_all_day_event(guest_client, session):
    await create_member(session, "twice", "Momo", date(1996, 11, 9))

    [event] = await list_events(guest_client, "2027-11-01", "2027-11-30")

    assert event == {
        "id": "birthday.1996-11-09.momo.2027",
        "artistId": "twice",
        "kind": "birthday",
        "title": "Momo’s birthday",
        "date": "2027-11-09",
        "startsAt": None,
    }


async def test_range_crosses_the_new_year(guest_client, session):
    await create_member(session, "twice", "Sana", date(1996, 12, 29))
    await create_member(session, "blackpink", "Jisoo", date(1995, 1, 3))

    events = await list_events(guest_client, "2026-12-20", "2027-01-10")

    assert [event["date"] for event in events] == ["2026-12-29", "2027-01-03"]


@pytest.mark.parametrize(("year", "expected_date"), [(2027, "2027-02-28"), (2028, "2028-02-29")])
async def test_leap_day_birthday_stays_in_february(guest_client, session, year, expected_date):
    await create_member(session, "twice", "Leap", date(2000, 2, 29))

    [event] = await list_events(guest_client, f"{year}-01-01", f"{year}-12-31")

    assert event["date"] == expected_date


async def test_soloist_in_a_group_appears_once(guest_client, soloist_in_group):
    events = await list_events(guest_client, "2027-01-16")

    assert [event["artistId"] for event in events] == ["jennie"]


async def test_group_filter_includes_a_member_who_is_a_soloist(guest_client, soloist_in_group):
    events = await list_events(guest_client, "2027-01-16", artists=["blackpink"])

    assert [event["artistId"] for event in events] == ["blackpink"]


async def test_birthday_has_one_id_under_every_filter(guest_client, soloist_in_group):
    [group_event] = await list_events(guest_client, "2027-01-16", artists=["blackpink"])
    [solo_event] = await list_events(guest_client, "2027-01-16", artists=["jennie"])

    assert group_event["id"] == solo_event["id"]


async def test_member_of_two_groups_appears_once(guest_client, session):
    await create_member(session, "nct-127", "Haechan", date(2000, 6, 6))
    await create_member(session, "nct-dream", "Haechan", date(2000, 6, 6))

    assert len(await list_events(guest_client, "2027-06-06")) == 1


async def test_anniversary_counts_the_years_since_debut(guest_client, session):
    await create_artist(session, debut_date=date(2015, 10, 20))

    [event] = await list_events(guest_client, "2027-10-20")

    assert event["title"] == "TWICE 12th debut anniversary"


async def test_debut_year_has_no_anniversary(guest_client, session):
    await create_artist(session, debut_date=date(2015, 10, 20))

    assert await list_events(guest_client, "2015-10-20") == []


async def test_archived_artist_has_no_events(guest_client, session):
    await create_artist(session, debut_date=date(2015, 10, 20), archived_at=NOW)

    assert await list_events(guest_client, "2027-10-20") == []


async def test_lookup_finds_a_birthday_whose_name_has_a_period(guest_client, session):
    await create_member(session, "stray-kids", "I.N", date(2001, 2, 8))
    [event] = await list_events(guest_client, "2030-02-08")

    assert await find_events(guest_client, [event["id"]]) == [event]


@pytest.mark.parametrize(
    ("number", "expected"), [(1, "1st"), (2, "2nd"), (3, "3rd"), (11, "11th"), (22, "22nd")]
)
def test_ordinal_has_its_english_suffix(number, expected):
    assert format_ordinal(number) == expected
