"""The admin's side of a company's invitations."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import Select, Text, Uuid, func, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.companies.approval import require_approved
from swingby.companies.models import Company, CompanyMember
from swingby.companies.service import lock_company, publish_to_admins
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.field_types import parse_email_address
from swingby.core.pagination import Page, build_page, paginate_alphabetically
from swingby.core.sql import build_any_condition, build_contains_condition
from swingby.invitations.delivery import deliver_invitations
from swingby.invitations.models import Invitation
from swingby.invitations.withdrawal import withdraw_invitations
from swingby.memberships.errors import InvalidEmailsError
from swingby.memberships.roster_parsing import parse_roster
from swingby.memberships.schemas import (
    CompanyInvitationRequest,
    InvitationCounts,
    PeopleQuery,
    RosterPreview,
    SentInvitation,
)
from swingby.perks.meal_plans import get_meal_plan
from swingby.rate_limits.service import RateLimit, enforce_rate_limit

RESENDS_PER_INVITATION = RateLimit("resends_per_invitation", 3, timedelta(days=1))


async def preview_roster(context: Context, company: Company, content: bytes) -> RosterPreview:
    member_emails = await _list_member_emails(context.session, company)
    invited_emails = set(
        await context.session.exec(select(Invitation.email).where(Invitation.company_id == company.id))
    )
    await context.release_connection()

    preview = await to_thread.run_sync(parse_roster, content)
    for person in preview.people:
        if person.email in member_emails:
            person.membership = "member"
        elif person.email in invited_emails:
            person.membership = "invited"
    return preview


async def invite_people(
    context: Context, company: Company, request: CompanyInvitationRequest
) -> InvitationCounts:
    """Invite every address or, if one is invalid, none. An open invitation takes the plan."""
    require_approved(company)
    await context.release_connection()
    emails = await to_thread.run_sync(_validate_emails, request.emails)

    await lock_company(context.session, company.id)
    if request.meal_plan_id:
        await get_meal_plan(context.session, company.id, request.meal_plan_id)
        await context.session.exec(
            update(Invitation)
            .where(
                col(Invitation.company_id) == company.id, build_any_condition(col(Invitation.email), emails)
            )
            .values(meal_plan_id=request.meal_plan_id)
        )
    new_emails = emails - await _list_member_emails(context.session, company)
    invitation_ids = await _insert_invitations(context, company, new_emails, request.meal_plan_id)
    await deliver_invitations(context, invitation_ids)
    await publish_to_admins(context.session, company.id)
    await context.session.commit()
    return InvitationCounts(
        invited_count=len(invitation_ids), skipped_count=len(emails) - len(invitation_ids)
    )


async def list_sent_invitations(
    session: AsyncSession, company: Company, query: PeopleQuery
) -> Page[SentInvitation]:
    statement = select(Invitation).where(
        Invitation.company_id == company.id, build_contains_condition(query.q, col(Invitation.email))
    )
    invitations = await session.exec(
        paginate_alphabetically(statement, query, col(Invitation.email), col(Invitation.id))
    )
    return build_page(
        invitations.all(),
        query,
        get_sort_key=lambda invitation: (invitation.email, invitation.id),
        build_item=SentInvitation.model_validate,
    )


async def resend_invitation(context: Context, company: Company, invitation_id: UUID) -> None:
    require_approved(company)
    await enforce_rate_limit(context, RESENDS_PER_INVITATION, (company.id, invitation_id))
    await lock_company(context.session, company.id)
    invitation = await context.session.get(Invitation, invitation_id)
    if invitation is None or invitation.company_id != company.id:
        raise NotFoundError("invitation", invitation_id)
    invitation.sent_at = context.now
    await deliver_invitations(context, [invitation_id])
    await context.session.commit()


async def withdraw_invitation(session: AsyncSession, company: Company, invitation_id: UUID) -> None:
    await lock_company(session, company.id)
    withdrawn_count = await withdraw_invitations(
        session, col(Invitation.id) == invitation_id, col(Invitation.company_id) == company.id
    )
    if withdrawn_count == 0:
        raise NotFoundError("invitation", invitation_id)
    await publish_to_admins(session, company.id)
    await session.commit()


def _validate_emails(texts: Sequence[str]) -> set[str]:
    emails = [parse_email_address(text) for text in texts]
    if invalid_indexes := [index for index, email in enumerate(emails) if email is None]:
        raise InvalidEmailsError(invalid_indexes)
    return {email for email in emails if email}


async def _list_member_emails(session: AsyncSession, company: Company) -> set[str]:
    return set(
        await session.exec(
            select(User.email).join(CompanyMember).where(CompanyMember.company_id == company.id)
        )
    )


async def _insert_invitations(
    context: Context, company: Company, emails: set[str], meal_plan_id: UUID | None
) -> Sequence[UUID]:
    """Insert all rows in one statement, and return the ids of those that are new."""
    values = {
        "id": func.gen_random_uuid(),
        "email": func.unnest(literal(list(emails), ARRAY(Text))),
        "company_id": literal(company.id),
        "meal_plan_id": literal(meal_plan_id, Uuid),
        "sent_at": literal(context.now),
    }
    statement = insert(Invitation).from_select(list(values), Select(*values.values()))
    result = await context.session.exec(statement.on_conflict_do_nothing().returning(col(Invitation.id)))
    return result.scalars().all()
