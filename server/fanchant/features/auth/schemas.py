from typing import Annotated

from pydantic import Field, StringConstraints

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ArtistId
from fanchant.features.accounts.schemas import CurrentUserOutput
from fanchant.models.users import FeedFilter

Credential = Annotated[str, StringConstraints(min_length=1, max_length=8_192)]


class CreateSessionInput(ApiInput):
    id_token: Credential
    guest_artist_ids: list[ArtistId] = Field(
        default=[],
        max_length=LIMITS.followed_artist_count,
        description="Added to the artists that the account follows.",
    )
    guest_feed_filter: FeedFilter = Field(
        default=FeedFilter.ALL, description="The feedFilter of a new account."
    )


class SessionOutput(ApiOutput):
    token: str
    user: CurrentUserOutput


class CodeExchangeInput(ApiInput):
    code: Credential
    code_verifier: Credential


class CodeExchangeOutput(ApiOutput):
    id_token: str
