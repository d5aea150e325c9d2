from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.authentication import TokenClaims
from swingby.notifications.models import DeviceToken
from swingby.notifications.schemas import DeviceRequest


async def _delete_session_tokens(session: AsyncSession, claims: TokenClaims) -> None:
    await session.exec(delete(DeviceToken).where(col(DeviceToken.auth_session_id) == claims.auth_session_id))


async def register_device(session: AsyncSession, claims: TokenClaims, request: DeviceRequest) -> None:
    """Make request.token the session's only token, taking it over from any previous user of the device."""
    await _delete_session_tokens(session, claims)
    values = {
        "platform": request.platform,
        "user_id": claims.user_id,
        "auth_session_id": claims.auth_session_id,
    }
    await session.exec(
        insert(DeviceToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    await session.commit()


async def unregister_device(session: AsyncSession, claims: TokenClaims) -> None:
    await _delete_session_tokens(session, claims)
    await session.commit()
