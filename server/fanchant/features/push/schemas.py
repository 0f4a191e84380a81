from typing import Annotated

from pydantic import StringConstraints

from fanchant.api.schemas import ApiInput, ApiOutput
from fanchant.models.push import PushType


class PushTokenInput(ApiInput):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1_000)]


class PushSettingInput(ApiInput):
    is_enabled: bool


class PushSettings(ApiOutput):
    muted_types: list[PushType]
