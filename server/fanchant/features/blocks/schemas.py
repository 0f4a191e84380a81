from uuid import UUID

from fanchant.api.schemas import ApiInput


class BlockUserInput(ApiInput):
    user_id: UUID
