"""The columns of artists and members that tagging reads."""

from datetime import date

from pydantic import BaseModel

from fanchant.models.artists import ArtistType


class PerformerRecord(BaseModel):
    id: str
    name: str
    korean_name: str | None
    aliases: list[str]
    birth_date: date | None

    def list_spellings(self) -> list[str]:
        return [spelling for spelling in (self.name, self.korean_name, *self.aliases) if spelling]


class ArtistRecord(PerformerRecord):
    type: ArtistType


class MemberRecord(PerformerRecord):
    artist_id: str
    solo_artist_id: str | None
