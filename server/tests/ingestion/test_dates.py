from datetime import UTC, datetime

import pytest

from tests.fixtures.application import NOW
from tests.ingestion.feeds import build_item, parse_item

EXPECTED_DATE = datetime(2027, 1, 8, 9, tzinfo=UTC)


def parse_published_at(date_text, **source_fields):
    return parse_item(build_item(f"<pubDate>{date_text}</pubDate>"), **source_fields).published_at


@pytest.mark.parametrize(
    "date_text",
    [
        "Fri, 08 Jan 2027 18:00:00 KST",
        "Fri, 08 Jan 2027 04:00:00 EST",
        "Fri, 08 Jan 2027 09:00:00 GMT",
        "Fri, 08 Jan 2027 18:00:00 +0900",
        "Fri, 08 Jan 2027 09:00:00 -0000",
        "08 Jan 2027 09:00 +0000",
        "2027-01-08T18:00:00+09:00",
        "Fri Jan 08 2027 18:00:00 GMT+0900",
        "금, 08 Jan 2027 18:00:00 +0900",
        "금, 08 1월 2027 18:00:00 +0900",
    ],
)
def test_date_with_a_zone_is_converted_to_utc(date_text):
    assert parse_published_at(date_text, time_zone="Europe/Paris") == EXPECTED_DATE


@pytest.mark.parametrize(
    "date_text",
    ["2027.01.08 18:00:00", "2027-01-08 18:00", "20270108180000", "2027년 1월 8일 오후 6:00"],
)
def test_date_without_a_zone_uses_the_source_time_zone(date_text):
    assert parse_published_at(date_text, time_zone="Asia/Seoul") == EXPECTED_DATE


@pytest.mark.parametrize(
    "date_text", ["", "yesterday", "18:00", "0001-01-01T00:00:00+09:00", "1970-01-01"]
)
def test_missing_date_is_the_first_seen_time(date_text):
    assert parse_published_at(date_text) == NOW


@pytest.mark.parametrize("date_text", ["2027-01-08T14:00:00Z", "2027-01-08T21:00:00Z"])
def test_future_date_is_the_first_seen_time(date_text):
    assert parse_published_at(date_text) == NOW
