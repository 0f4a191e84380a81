from uuid import UUID

from fanchant.api.schemas import ApiOutput


class OpenChatOutput(ApiOutput):
    id: UUID
    artist_id: str
