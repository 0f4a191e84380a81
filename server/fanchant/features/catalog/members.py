from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.catalog.errors import InvalidSoloProfileError
from fanchant.features.catalog.schemas import ArtistMemberInput
from fanchant.models.artists import Artist, ArtistMember, ArtistType


async def list_members(session: AsyncSession, artist_id: str) -> Sequence[ArtistMember]:
    statement = select(ArtistMember).where(ArtistMember.artist_id == artist_id)
    return (await session.exec(statement.order_by(col(ArtistMember.position)))).all()


async def require_soloists(session: AsyncSession, artist_ids: set[str]) -> None:
    statement = select(Artist.id).where(
        col(Artist.id).in_(artist_ids), Artist.type == ArtistType.SOLO
    )
    if invalid_ids := artist_ids - set(await session.exec(statement)):
        raise InvalidSoloProfileError(f"solo_artist_ids={sorted(invalid_ids)} are not soloists")


async def replace_members(
    session: AsyncSession,
    artist_id: str,
    previous_members: Sequence[ArtistMember],
    inputs: Sequence[ArtistMemberInput],
) -> list[ArtistMember]:
    """Kept members keep their ids, which identify their birthdays in fans' reminders."""
    if solo_artist_ids := {member.solo_artist_id for member in inputs if member.solo_artist_id}:
        await require_soloists(session, solo_artist_ids)
    unmatched_members = {member.id: member for member in previous_members}
    members = []
    for position, member_input in enumerate(inputs):
        fields = member_input.model_dump(exclude={"id"})
        fields["position"] = position
        if member_input.id in unmatched_members:
            members.append(unmatched_members.pop(member_input.id).sqlmodel_update(fields))
        else:
            members.append(ArtistMember(artist_id=artist_id, **fields))
    session.add_all(members)
    for member in unmatched_members.values():
        await session.delete(member)
    return members
