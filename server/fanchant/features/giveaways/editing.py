"""What editors do with giveaways."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page
from fanchant.errors import ConflictError, NotFoundError
from fanchant.features.artists.service import require_artists
from fanchant.features.giveaways import lifecycle, outputs
from fanchant.features.giveaways.errors import GiveawayHasEntriesError, GiveawayTermsFrozenError
from fanchant.features.giveaways.schemas import (
    EditorGiveawayOutput,
    EditorGiveawaySummary,
    GiveawayInput,
)
from fanchant.features.media.service import release_image_url, replace_image
from fanchant.models.giveaways import AwardStatus, Giveaway, GiveawayAward, GiveawayStatus
from fanchant.models.media import MediaPurpose

WEEK = timedelta(weeks=1)

# What entrants agree to, which freezes at opening.
TERM_FIELDS = {"prize", "rules", "ends_at", "winner_count"}
COPIED_FIELDS = TERM_FIELDS | {"title"}

GIVEAWAY_STATEMENT = outputs.ALL_GIVEAWAYS.where(outputs.HAS_GIVEAWAY_ID)


async def list_editor_giveaways(
    session: AsyncSession, *, cursor: str | None, now: datetime
) -> Page[EditorGiveawaySummary]:
    page = await outputs.get_giveaway_page(
        session, outputs.ALL_GIVEAWAYS, viewer_id=None, cursor=cursor, now=now
    )
    claims = await session.exec(
        select(GiveawayAward.giveaway_id).where(
            col(GiveawayAward.giveaway_id).in_([giveaway.id for giveaway in page.items]),
            GiveawayAward.status == AwardStatus.CLAIMED,
        )
    )
    claimed_ids = set(claims)
    items = [
        EditorGiveawaySummary(**dict(giveaway), has_prize_to_send=giveaway.id in claimed_ids)
        for giveaway in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_editor_giveaway(
    session: AsyncSession, giveaway_id: UUID, *, now: datetime
) -> EditorGiveawayOutput:
    giveaway = await outputs.get_giveaway_output(
        session, GIVEAWAY_STATEMENT, giveaway_id, viewer_id=None, now=now
    )
    awards = await outputs.get_awards(session, [giveaway])
    return EditorGiveawayOutput(**dict(giveaway), awards=awards[giveaway_id])


async def get_unshared_image_url(session: AsyncSession, giveaway: Giveaway) -> str | None:
    """Return image_url, unless a repeat of the giveaway or its original shows it too."""
    other_giveaway_id = await session.scalar(
        select(Giveaway.id).where(
            Giveaway.image_url == giveaway.image_url, Giveaway.id != giveaway.id
        )
    )
    return None if other_giveaway_id else giveaway.image_url


async def set_artist_and_image(
    session: AsyncSession, giveaway: Giveaway, body: GiveawayInput, editor_id: UUID
) -> None:
    if body.artist_id and body.artist_id != giveaway.artist_id:
        await require_artists(session, [body.artist_id])
    giveaway.artist_id = body.artist_id
    if "image_key" in body.model_fields_set:
        giveaway.image_url = await replace_image(
            session,
            body.image_key,
            current_url=await get_unshared_image_url(session, giveaway),
            owner_id=editor_id,
            purpose=MediaPurpose.EDITORIAL,
        )


async def create_giveaway(
    session: AsyncSession, body: GiveawayInput, *, editor_id: UUID
) -> Giveaway:
    giveaway = Giveaway(**body.model_dump(include=COPIED_FIELDS))
    await set_artist_and_image(session, giveaway, body, editor_id)
    session.add(giveaway)
    return giveaway


async def update_giveaway(
    session: AsyncSession, giveaway_id: UUID, body: GiveawayInput, *, editor_id: UUID
) -> None:
    giveaway = await lifecycle.lock_giveaway(session, giveaway_id)
    changes_terms = body.model_dump(include=TERM_FIELDS) != giveaway.model_dump(include=TERM_FIELDS)
    if changes_terms and giveaway.status is not GiveawayStatus.DRAFT:
        raise GiveawayTermsFrozenError(
            f"giveaway_id={giveaway_id} has opened, which froze {sorted(TERM_FIELDS)}"
        )
    await set_artist_and_image(session, giveaway, body, editor_id)
    giveaway.sqlmodel_update(body.model_dump(include=COPIED_FIELDS))


async def delete_giveaway(session: AsyncSession, giveaway_id: UUID) -> Giveaway:
    giveaway = await lifecycle.lock_giveaway(session, giveaway_id)
    if giveaway.entry_count > 0:
        raise GiveawayHasEntriesError(
            f"giveaway_id={giveaway_id} has entry_count={giveaway.entry_count}"
        )
    await release_image_url(session, await get_unshared_image_url(session, giveaway))
    await session.delete(giveaway)
    return giveaway


async def repeat_giveaway(session: AsyncSession, giveaway_id: UUID, *, now: datetime) -> Giveaway:
    """Copy a giveaway to a draft that ends on the same weekday and time of the next future week."""
    original = await lifecycle.lock_giveaway(session, giveaway_id)
    week_count = max((now - original.ends_at) // WEEK, 0) + 1
    repeat = Giveaway(**original.model_dump(include=COPIED_FIELDS | {"artist_id", "image_url"}))
    repeat.ends_at += week_count * WEEK
    session.add(repeat)
    return repeat


async def mark_prize_sent(session: AsyncSession, award_id: UUID) -> Giveaway:
    award = await session.get(GiveawayAward, award_id)
    if award is None:
        raise NotFoundError(f"award_id={award_id} does not exist")
    giveaway = await lifecycle.lock_giveaway(session, award.giveaway_id)
    await session.refresh(award)
    if award.status not in {AwardStatus.CLAIMED, AwardStatus.SENT}:
        raise ConflictError(f"award_id={award_id} has status={award.status}, not claimed")
    award.status = AwardStatus.SENT
    award.delivery_details = None
    return giveaway
