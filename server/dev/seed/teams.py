from collections.abc import Sequence

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.teams.schemas import TeamCreate
from swingby.teams.service import create_team, join_team


async def seed_team(context: Context, customers: Sequence[User]) -> None:
    owner, *members = customers
    team = await create_team(context, owner, TeamCreate(name="Design team", invite_code="DESK24"))
    for member in members:
        await join_team(context, member, team.invite_code)
