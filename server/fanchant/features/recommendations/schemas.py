from uuid import UUID

from fanchant.api.schemas import ApiOutput
from fanchant.features.targets.schemas import TargetInput
from fanchant.features.user_summaries.schemas import UserSummary


class CreateRecommendationInput(TargetInput):
    recipient_id: UUID


class RecommendationRecipient(ApiOutput):
    """A mutual follow, and whether the viewer has recommended the target to them."""

    id: UUID
    user: UserSummary
    is_recommended: bool
