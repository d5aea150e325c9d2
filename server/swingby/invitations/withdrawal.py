from sqlalchemy import ColumnElement
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.invitations.delivery import publish_to_invitees
from swingby.invitations.models import Invitation


async def withdraw_invitations(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Delete the matching invitations, notify the invitees and return the count.

    Requires the lock on the inviting company or restaurant.
    """
    invitation_ids = (await session.exec(select(Invitation.id).where(*conditions))).all()
    await publish_to_invitees(session, invitation_ids)
    await session.exec(delete(Invitation).where(*conditions))
    return len(invitation_ids)
