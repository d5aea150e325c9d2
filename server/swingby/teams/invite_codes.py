import secrets
from datetime import timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.rate_limits.service import RateLimit, enforce_rate_limit
from swingby.teams.models import Team

# No characters that are easily confused, such as 0 and O.
INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
INVITE_CODE_LENGTH = 6

INVITE_CODES_PER_USER = RateLimit("invite_codes_per_user", 20, timedelta(hours=1))
INVITE_CODES_PER_IP = RateLimit("invite_codes_per_ip", 1500, timedelta(hours=1))


async def enforce_invite_code_limits(context: Context, user: User, client_ip: str) -> None:
    """Count one guess. Proposing a code is one too, because its replacement shows that it exists."""
    await enforce_rate_limit(context, INVITE_CODES_PER_USER, user.id)
    await enforce_rate_limit(context, INVITE_CODES_PER_IP, client_ip)


async def allocate_invite_code(session: AsyncSession, proposed_code: str | None) -> str:
    code = proposed_code
    while code is None or (await session.exec(select(Team.id).where(Team.invite_code == code))).first():
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
    return code
