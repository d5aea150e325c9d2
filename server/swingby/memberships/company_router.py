from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from swingby.accounts.authentication import CurrentUser
from swingby.companies.access import AdministeredCompany
from swingby.companies.schemas import CompanyCreate, CompanyUpdate
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.memberships import (
    company_directory,
    company_invitations,
    company_members,
    company_settings,
    schemas,
)

router = APIRouter(prefix="/companies", tags=["companies"])

PeopleParameters = Annotated[schemas.PeopleQuery, Query()]


@router.post("", status_code=201)
async def create_company(
    context: RequestContext, user: CurrentUser, body: CompanyCreate
) -> schemas.CompanyResponse:
    company = await company_members.create_company(context, user, body)
    return await company_directory.describe_company(context.session, company)


@router.get("/{company_id}")
async def get_company(context: RequestContext, company: AdministeredCompany) -> schemas.CompanyResponse:
    return await company_directory.describe_company(context.session, company)


@router.patch("/{company_id}")
async def update_company(
    context: RequestContext, company: AdministeredCompany, body: CompanyUpdate
) -> schemas.CompanyResponse:
    """A different timeZone gets 409 time_zone_locked once the company has funded an order."""
    await company_settings.update_company(context, company, body)
    return await company_directory.describe_company(context.session, company)


@router.get("/{company_id}/members")
async def list_company_members(
    context: RequestContext, company: AdministeredCompany, query: PeopleParameters
) -> Page[schemas.CompanyMemberResponse]:
    return await company_directory.list_company_members(context.session, company, query)


@router.patch("/{company_id}/members/{user_id}", status_code=204)
async def update_company_member(
    context: RequestContext, company: AdministeredCompany, user_id: UUID, body: schemas.CompanyMemberUpdate
) -> None:
    await company_members.set_admin_status(context.session, company, user_id, is_admin=body.is_admin)


@router.delete("/{company_id}/members/{user_id}", status_code=204)
async def remove_company_member(context: RequestContext, company: AdministeredCompany, user_id: UUID) -> None:
    await company_members.remove_company_member(context.session, company, user_id)


@router.post("/{company_id}/roster-preview")
async def preview_roster(
    context: RequestContext, company: AdministeredCompany, file: UploadFile
) -> schemas.RosterPreview:
    """Read a CSV or XLSX roster. Nothing is written."""
    return await company_invitations.preview_roster(context, company, await file.read())


@router.get("/{company_id}/invitations")
async def list_company_invitations(
    context: RequestContext, company: AdministeredCompany, query: PeopleParameters
) -> Page[schemas.SentInvitation]:
    return await company_invitations.list_sent_invitations(context.session, company, query)


@router.post("/{company_id}/invitations", status_code=201)
async def invite_people(
    context: RequestContext, company: AdministeredCompany, body: schemas.CompanyInvitationRequest
) -> schemas.InvitationCounts:
    return await company_invitations.invite_people(context, company, body)


@router.post("/{company_id}/invitations/{invitation_id}/resend", status_code=204)
async def resend_company_invitation(
    context: RequestContext, company: AdministeredCompany, invitation_id: UUID
) -> None:
    await company_invitations.resend_invitation(context, company, invitation_id)


@router.delete("/{company_id}/invitations/{invitation_id}", status_code=204)
async def withdraw_company_invitation(
    context: RequestContext, company: AdministeredCompany, invitation_id: UUID
) -> None:
    await company_invitations.withdraw_invitation(context.session, company, invitation_id)
