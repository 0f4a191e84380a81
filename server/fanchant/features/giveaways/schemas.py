from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId, limit_text
from fanchant.api.timestamps import BoundedTimestamp
from fanchant.features.giveaways.default_rules import DEFAULT_RULES
from fanchant.features.media.schemas import MediaKey
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.giveaways import AwardStatus, GiveawayStatus


class DrawOutcome(StrEnum):
    WON = "won"
    EXPIRED = "expired"
    EXCLUDED = "excluded"


class DrawnTicketOutput(ApiOutput):
    """A ticket that the draw reached. Only a winner's account is named."""

    ticket: str
    outcome: DrawOutcome
    user: UserSummary | None


class OwnAwardOutput(ApiOutput):
    status: AwardStatus
    claim_deadline: datetime | None


class GiveawayOutput(ApiOutput):
    id: UUID
    title: str
    prize: str
    rules: str
    image_url: str | None
    artist_id: str | None
    ends_at: datetime
    winner_count: int
    status: GiveawayStatus
    entry_count: int
    seed_hash: str | None
    ticket_list_hash: str | None
    seed: str | None
    drawn_at: datetime | None
    drawn_tickets: list[DrawnTicketOutput]
    winner_ids: list[UUID]
    own_ticket: str | None
    own_award: OwnAwardOutput | None


class TicketListOutput(ApiOutput):
    tickets: list[str]


class DeliveryDetailsInput(ApiInput):
    recipient_name: Annotated[str, limit_text(LIMITS.name_length)]
    address: Annotated[str, limit_text(LIMITS.note_length)]
    country: Annotated[str, limit_text(LIMITS.name_length)]
    phone_number: Annotated[str, StringConstraints(pattern=r"^[+(]{0,2}[0-9][0-9 ().-]{5,24}$")]


class DeliveryDetailsOutput(ApiOutput):
    recipient_name: str
    address: str
    country: str
    phone_number: str


class GiveawayAwardOutput(ApiOutput):
    id: UUID
    rank: int
    ticket: str
    status: AwardStatus
    claim_deadline: datetime | None
    user: UserSummary | None
    delivery_details: DeliveryDetailsOutput | None


class EditorGiveawaySummary(GiveawayOutput):
    has_prize_to_send: bool


class EditorGiveawayOutput(GiveawayOutput):
    awards: list[GiveawayAwardOutput]


class GiveawayInput(ApiInput):
    title: Annotated[str, limit_text(LIMITS.title_length)]
    prize: Annotated[str, limit_text(LIMITS.note_length)]
    rules: Annotated[str, limit_text(LIMITS.rules_length)] = DEFAULT_RULES
    # Omitted keeps the image, and null removes it.
    image_key: MediaKey | None = None
    artist_id: ArtistId | None = None
    ends_at: BoundedTimestamp
    winner_count: int = Field(ge=1, le=50)
