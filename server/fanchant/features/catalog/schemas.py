from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.features.artists.schemas import ArtistSummary
from fanchant.features.media.schemas import MediaKey
from fanchant.models.artists import ArtistType

RequiredName = Annotated[str, limit_text(LIMITS.name_length)]
OptionalName = Annotated[str, limit_text(LIMITS.name_length, allow_empty=True)]
Aliases = Annotated[list[RequiredName], Field(max_length=LIMITS.artist_alias_count)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class ArtistMemberInput(ApiInput):
    id: UUID | None = Field(default=None, description="Null for a new member.")
    name: RequiredName
    korean_name: RequiredName | None = None
    aliases: Aliases = Field(default_factory=list)
    birth_date: date | None = None
    solo_artist_id: ArtistId | None = None


class ArtistInput(ApiInput):
    name: RequiredName
    type: ArtistType
    korean_name: OptionalName = ""
    aliases: Aliases = Field(default_factory=list)
    fandom_name: RequiredName | None = None
    primary_color: HexColor
    secondary_color: HexColor
    image_key: MediaKey | None = Field(
        default=None, description="Absent keeps the image; null removes it."
    )
    music_catalog_id: UUID | None = None
    debut_date: date | None = None
    birth_date: date | None = None
    members: list[ArtistMemberInput] = Field(
        default_factory=list, max_length=LIMITS.artist_member_count
    )

    @model_validator(mode="after")
    def validate_type_fields(self) -> Self:
        if self.members and self.type is not ArtistType.GROUP:
            raise ValueError(f"type={self.type} cannot have members")
        if self.birth_date and self.type is not ArtistType.SOLO:
            raise ValueError(f"type={self.type} cannot have a birth_date")
        return self


class EditorArtistSummary(ArtistSummary):
    archived_at: datetime | None


class EditorArtistMember(ApiOutput):
    id: UUID
    name: str
    korean_name: str | None
    aliases: list[str]
    birth_date: date | None
    solo_artist_id: str | None


class EditorArtistOutput(EditorArtistSummary):
    debut_date: date | None
    birth_date: date | None
    members: list[EditorArtistMember]
