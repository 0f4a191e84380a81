from typing import Annotated

from fastapi import APIRouter, Query
from limits import RateLimitItemPerHour

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now, SignedInViewer, limit_rate
from fanchant.api.pagination import Page
from fanchant.features.recommendations import service
from fanchant.features.recommendations.schemas import (
    CreateRecommendationInput,
    RecommendationRecipient,
)
from fanchant.features.targets.schemas import TargetPageInput

RECOMMENDATION_RATE_LIMIT = RateLimitItemPerHour(200)

router = APIRouter(tags=["recommendations"])


@router.get("/recommendations/recipients")
async def list_recommendation_recipients(
    query: Annotated[TargetPageInput, Query()], session: DatabaseSession, viewer: SignedInViewer
) -> Page[RecommendationRecipient]:
    return await service.list_recipients(session, query, sender_id=viewer.user_id)


@router.post(
    "/recommendations",
    status_code=204,
    dependencies=[limit_rate("recommendation", RECOMMENDATION_RATE_LIMIT)],
)
async def create_recommendation(
    body: CreateRecommendationInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> None:
    await service.create_recommendation(session, body, sender_id=viewer.user_id, now=now)
