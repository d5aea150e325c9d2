from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.runs import creation, gifts, participation, summaries
from swingby.runs.details import get_run_details
from swingby.runs.schemas import GiftRequest, RunCreate, RunListQuery, RunResponse, RunSummary

router = APIRouter(prefix="/runs", tags=["runs"])


@router.get("")
async def list_runs(
    context: RequestContext, user: CurrentUser, query: Annotated[RunListQuery, Query()]
) -> Page[RunSummary]:
    return await summaries.list_runs(context, user, query)


@router.post("", status_code=201)
async def start_run(context: RequestContext, user: CurrentUser, body: RunCreate) -> RunResponse:
    run = await creation.start_run(context, user, body)
    return await get_run_details(context, user, run.id)


@router.get("/{run_id}")
async def get_run(context: RequestContext, user: CurrentUser, run_id: UUID) -> RunResponse:
    return await get_run_details(context, user, run_id)


@router.post("/{run_id}/join")
async def join_run(context: RequestContext, user: CurrentUser, run_id: UUID) -> RunResponse:
    """Show the user as choosing. Placing an order in the run joins it too."""
    await participation.join_run(context, user, run_id)
    return await get_run_details(context, user, run_id)


@router.post("/{run_id}/points")
async def give_points(
    context: RequestContext, user: CurrentUser, run_id: UUID, body: GiftRequest
) -> RunResponse:
    await gifts.give_points(context, user, run_id, body.amount)
    return await get_run_details(context, user, run_id)
