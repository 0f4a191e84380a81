from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.schemas import ApiOutput

router = APIRouter(tags=["health"])


class HealthOutput(ApiOutput):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthOutput:
    await session.exec(select(1))
    return HealthOutput(status="ok")
