from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_data.media import get_sample_media_url
from dev.test_logins import get_sample_user_id
from fanchant.features.giveaways import awards, draw_format, lifecycle
from fanchant.features.giveaways.default_rules import DEFAULT_RULES
from fanchant.features.giveaways.schemas import DeliveryDetailsInput
from fanchant.features.giveaways.service import claim_prize
from fanchant.models.giveaways import AwardStatus, Giveaway, GiveawayAward, GiveawayEntry
from fanchant.runtime import Runtime


@dataclass(frozen=True)
class SampleGiveaway:
    title: str
    prize: str
    artist_id: str
    image_file_name: str
    winner_count: int
    ends_in: timedelta
    # In the order that the draw will rank them.
    entrant_handles: tuple[str, ...]


OTHER_FAN_HANDLES = ("my_winter", "candy_bong", "seoul_nights", "barricade_diary", "carat_cam")

OPEN_GIVEAWAY = SampleGiveaway(
    "Signed album, 3 winners",
    "An album signed by every member, with its full photocard set, shipped anywhere in the world.",
    "aespa",
    "vinyl_3.jpg",
    winner_count=3,
    ends_in=timedelta(days=2, hours=15),
    entrant_handles=OTHER_FAN_HANDLES,
)
CLOSED_GIVEAWAY = SampleGiveaway(
    "Signed vinyl and poster",
    "A signed vinyl pressing, and a tour poster that travels in its own tube.",
    "stray-kids",
    "vinyl_4.jpg",
    winner_count=1,
    ends_in=timedelta(hours=-5),
    entrant_handles=("nova_jay", *OTHER_FAN_HANDLES, "purple_hour"),
)
DRAWN_GIVEAWAY = SampleGiveaway(
    "Signed mini album",
    "A signed mini album with its photo book and a sealed photocard pack.",
    "twice",
    "vinyl_1.jpg",
    winner_count=2,
    ends_in=timedelta(days=-2),
    entrant_handles=("purple_hour", *OTHER_FAN_HANDLES, "nova_jay"),
)
FINISHED_GIVEAWAY = SampleGiveaway(
    "Signed collector’s edition",
    "A signed collector’s edition with a lyric book.",
    "iu",
    "vinyl_2.jpg",
    winner_count=2,
    ends_in=timedelta(days=-16),
    entrant_handles=(*reversed(OTHER_FAN_HANDLES), "purple_hour", "nova_jay"),
)

DELIVERY_DETAILS = DeliveryDetailsInput(
    recipient_name="Alex Sample",
    address="12 Example Street, Apt 4\nPortland, OR 97201",
    country="United States",
    phone_number="+1 503 555 0142",
)


async def create_entered_giveaway(
    session: AsyncSession, sample: SampleGiveaway, public_url: str, now: datetime
) -> Giveaway:
    giveaway = Giveaway(
        title=sample.title,
        prize=sample.prize,
        rules=DEFAULT_RULES,
        image_url=get_sample_media_url(public_url, sample.image_file_name),
        artist_id=sample.artist_id,
        ends_at=now.replace(minute=0, second=0, microsecond=0) + sample.ends_in,
        winner_count=sample.winner_count,
        entry_count=len(sample.entrant_handles),
    )
    opened_at = giveaway.ends_at - timedelta(weeks=1)
    lifecycle.open_giveaway(giveaway, opened_at)
    session.add(giveaway)
    await session.flush()

    assert giveaway.seed is not None
    tickets = [draw_format.create_ticket() for _ in sample.entrant_handles]
    drawn_order = draw_format.rank_tickets(tickets, giveaway.seed)
    session.add_all(
        GiveawayEntry(
            giveaway_id=giveaway.id,
            ticket=ticket,
            user_id=get_sample_user_id(handle),
            created_at=opened_at,
        )
        for ticket, handle in zip(drawn_order, sample.entrant_handles, strict=True)
    )
    await lifecycle.close_giveaway_if_ended(session, giveaway, now)
    return giveaway


async def mark_rank_sent(session: AsyncSession, giveaway: Giveaway, rank: int) -> None:
    await session.exec(
        update(GiveawayAward)
        .where(col(GiveawayAward.giveaway_id) == giveaway.id, col(GiveawayAward.rank) == rank)
        .values(status=AwardStatus.SENT)
    )


async def load_samples(runtime: Runtime, now: datetime) -> None:
    public_url = runtime.settings.public_url
    async with runtime.begin_transaction() as session:
        await create_entered_giveaway(session, OPEN_GIVEAWAY, public_url, now)
        await create_entered_giveaway(session, CLOSED_GIVEAWAY, public_url, now)

        drawn = await create_entered_giveaway(session, DRAWN_GIVEAWAY, public_url, now)
        await lifecycle.draw_giveaway(session, drawn, now - timedelta(hours=20))
        claimant_id = get_sample_user_id("my_winter")
        await claim_prize(session, drawn.id, DELIVERY_DETAILS, user_id=claimant_id, now=now)

        # The second winner never claims, so the third ticket succeeds.
        finished = await create_entered_giveaway(session, FINISHED_GIVEAWAY, public_url, now)
        await lifecycle.draw_giveaway(session, finished, finished.ends_at)
        await mark_rank_sent(session, finished, 1)
        claim_deadline = finished.ends_at + awards.CLAIM_PERIOD
        await awards.appoint_successors(session, finished, claim_deadline)
        await mark_rank_sent(session, finished, 3)
