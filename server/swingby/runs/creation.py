from datetime import timedelta

from sqlmodel import select

from swingby.accounts.models import User
from swingby.accounts.service import lock_acting_user
from swingby.core.context import Context
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.rate_limits.service import RateLimit, enforce_rate_limit
from swingby.restaurants.availability import get_availability, get_prep_duration, require_taking_orders
from swingby.restaurants.service import lock_restaurant
from swingby.runs.errors import CutoffTooLateError
from swingby.runs.models import IS_OPEN, Run
from swingby.runs.participation import add_participant
from swingby.runs.pickup_codes import allocate_pickup_code
from swingby.runs.pushes import build_run_started_push
from swingby.runs.schemas import RunCreate
from swingby.teams.members import get_membership
from swingby.teams.models import TeamMember

# Each run sends a push to the whole team.
RUNS_PER_USER = RateLimit("runs_per_user", 20, timedelta(hours=1))


async def start_run(context: Context, runner: User, request: RunCreate) -> Run:
    """Start a run. A repeat returns the runner's open run for the same team and restaurant."""
    await enforce_rate_limit(context, RUNS_PER_USER, runner.id)
    await get_membership(context.session, request.team_id, runner.id)
    restaurant = await lock_restaurant(context.session, request.restaurant_id)
    await lock_acting_user(context.session, runner)
    if open_run := await _find_open_run(context, runner, request):
        return open_run

    now = context.now
    require_taking_orders(restaurant, now)
    if closes_at := get_availability(restaurant, now).closes_at:
        max_cutoff_minutes = (closes_at - get_prep_duration(restaurant) - now) // timedelta(minutes=1)
        if request.cutoff_minutes > max_cutoff_minutes:
            raise CutoffTooLateError(request.cutoff_minutes, max_cutoff_minutes)

    run = Run(
        team_id=request.team_id,
        runner_id=runner.id,
        restaurant_id=restaurant.id,
        pickup_code=await allocate_pickup_code(context, restaurant.id, request.pickup_code),
        drop_off_note=request.drop_off_note,
        created_at=now,
        cutoff_at=now + timedelta(minutes=request.cutoff_minutes),
    )
    context.session.add(run)
    await add_participant(context, run.id, runner.id)

    colleague_ids = await context.session.exec(
        select(TeamMember.user_id).where(TeamMember.team_id == run.team_id, TeamMember.user_id != runner.id)
    )
    await enqueue_push(
        context, colleague_ids, PushCategory.TEAM_RUNS, build_run_started_push(run, runner, restaurant)
    )
    await context.session.commit()
    return run


async def _find_open_run(context: Context, runner: User, request: RunCreate) -> Run | None:
    statement = select(Run).where(
        IS_OPEN,
        Run.restaurant_id == request.restaurant_id,
        Run.team_id == request.team_id,
        Run.runner_id == runner.id,
        Run.cutoff_at > context.now,
    )
    return (await context.session.exec(statement)).first()
