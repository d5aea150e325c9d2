from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from swingby.core.context import RequestContext
from swingby.core.schemas import ApiModel

router = APIRouter(tags=["operations"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: RequestContext) -> HealthResponse:
    await context.session.exec(select(1))
    return HealthResponse(status="ok")
