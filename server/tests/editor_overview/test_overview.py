from datetime import timedelta
from uuid import uuid4

from fanchant.models.giveaways import Giveaway, GiveawayStatus
from fanchant.models.reports import Report, ReportReason, ReportTargetType
from fanchant.models.sources import Source, SourceType
from tests.factories import insert_row
from tests.fixtures.application import NOW


async def get_overview(editor_client):
    return (await editor_client.get("/editor/overview")).raise_for_status().json()


async def create_giveaway(session, *, ends_at, status=GiveawayStatus.OPEN):
    giveaway = Giveaway(
        title="Album", prize="Album", rules="Rules", winner_count=1, ends_at=ends_at, status=status
    )
    await insert_row(session, giveaway)


async def test_reports_of_one_target_count_once(editor_client, session, fan, other_fan):
    target_id = uuid4()
    for reporter in (fan, other_fan):
        report = Report(
            reporter_id=reporter.id,
            target_type=ReportTargetType.CONTENT,
            target_id=target_id,
            reason=ReportReason.SPAM,
            snapshot_text="",
            created_at=NOW,
        )
        await insert_row(session, report)

    assert (await get_overview(editor_client))["reportedTargetCount"] == 1


async def test_paused_source_does_not_count_as_failing(editor_client, session):
    for is_paused in (True, False):
        source = Source(
            url=f"https://wire.example/{is_paused}",
            name="Wire",
            source_type=SourceType.NEWS,
            failure_count=1,
            is_paused=is_paused,
        )
        await insert_row(session, source)

    assert (await get_overview(editor_client))["failingSourceCount"] == 1


async def test_only_an_ended_giveaway_is_ready_to_draw(editor_client, session):
    await create_giveaway(session, ends_at=NOW)
    await create_giveaway(session, ends_at=NOW + timedelta(minutes=1))

    assert (await get_overview(editor_client))["giveawaysToDrawCount"] == 1


async def test_week_with_only_a_draft_has_no_giveaway(editor_client, session):
    await create_giveaway(session, ends_at=NOW)
    await create_giveaway(session, ends_at=NOW + timedelta(weeks=1), status=GiveawayStatus.DRAFT)

    assert (await get_overview(editor_client))["weekWithoutGiveaway"] == "2027-01-11"


async def test_week_is_null_when_both_weeks_have_a_giveaway(editor_client, session):
    await create_giveaway(session, ends_at=NOW)
    await create_giveaway(session, ends_at=NOW + timedelta(weeks=1))

    assert (await get_overview(editor_client))["weekWithoutGiveaway"] is None
