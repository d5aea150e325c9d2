from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.memberships import restaurant_staff, staff_invitations
from swingby.memberships.schemas import StaffInvitation, StaffInvitationRequest, StaffResponse
from swingby.restaurants.access import CurrentStaffAccess, OwnedRestaurant

router = APIRouter(prefix="/merchant/restaurants/{restaurant_id}", tags=["staff"])


@router.delete("", status_code=204)
async def delete_draft_restaurant(context: RequestContext, restaurant: OwnedRestaurant) -> None:
    await restaurant_staff.delete_draft_restaurant(context.session, restaurant.id)


@router.get("/staff")
async def list_staff(context: RequestContext, restaurant: OwnedRestaurant) -> StaffResponse:
    return await restaurant_staff.list_staff(context.session, restaurant.id)


@router.post("/staff", status_code=201)
async def invite_staff_member(
    context: RequestContext, user: CurrentUser, restaurant: OwnedRestaurant, body: StaffInvitationRequest
) -> StaffInvitation:
    invitation = await staff_invitations.invite_staff_member(context, user, restaurant.id, body)
    return StaffInvitation.model_validate(invitation)


@router.delete("/staff/{user_id}", status_code=204)
async def remove_staff_member(
    context: RequestContext, user: CurrentUser, access: CurrentStaffAccess, user_id: UUID
) -> None:
    """Anyone can leave; only an owner removes others."""
    if user_id != user.id:
        access.require_owner()
    await restaurant_staff.remove_staff_member(context.session, access.restaurant.id, user_id)


@router.delete("/staff-invitations/{invitation_id}", status_code=204)
async def withdraw_staff_invitation(
    context: RequestContext, restaurant: OwnedRestaurant, invitation_id: UUID
) -> None:
    await staff_invitations.withdraw_staff_invitation(context.session, restaurant.id, invitation_id)
