from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.errors import AccountDeletionPendingError, RoleConflictError
from swingby.accounts.models import User, UserRole
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_by_ids


async def lock_users(session: AsyncSession, user_ids: Iterable[UUID | None]) -> Sequence[User]:
    """Lock the rows that guard each user's role, cards and balances."""
    return await lock_by_ids(session, User, user_ids)


async def lock_acting_user(session: AsyncSession, user: User) -> None:
    """Lock the user who makes the request, and refuse if their deletion was requested in the meantime."""
    if not await lock_users(session, [user.id]) or user.deletion_requested_at:
        raise AccountDeletionPendingError(user)


async def grant_role(session: AsyncSession, user: User, role: UserRole) -> None:
    await lock_acting_user(session, user)
    if user.role not in (UserRole.CUSTOMER, role):
        raise RoleConflictError(user, role)
    user.role = role
    publish_account_change(session, user.id)


async def revoke_role(session: AsyncSession, user_id: UUID, role: UserRole) -> None:
    """Make the user a customer if they have role."""
    for user in await lock_users(session, [user_id]):
        if user.role is role:
            user.role = UserRole.CUSTOMER
            publish_account_change(session, user_id)


def publish_account_change(session: AsyncSession, user_id: UUID) -> None:
    publish_event(session, EventType.ACCOUNT, user_id, [user_id])
