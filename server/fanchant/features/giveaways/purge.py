from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.giveaways.awards import IS_ENTRY_OF_AWARD
from fanchant.models.giveaways import Giveaway, GiveawayAward, GiveawayEntry, GiveawayStatus


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Delete the entries of open giveaways, and anonymize the tickets that are published."""
    entries = await session.exec(
        select(GiveawayEntry, Giveaway)
        .join(Giveaway)
        .where(GiveawayEntry.user_id == user_id)
        .order_by(col(Giveaway.id))
        .with_for_update(of=Giveaway)
    )
    await session.exec(
        update(GiveawayAward)
        .where(IS_ENTRY_OF_AWARD, col(GiveawayEntry.user_id) == user_id)
        .values(delivery_details=None)
    )
    for entry, giveaway in entries:
        if giveaway.status is GiveawayStatus.OPEN:
            await session.delete(entry)
            giveaway.entry_count -= 1
        else:
            entry.user_id = None
    await session.flush()
