from fastapi import APIRouter

from swingby.accounts import saved_places, sign_in
from swingby.accounts.authentication import CurrentClaims, CurrentUser
from swingby.accounts.models import PlaceKind
from swingby.accounts.schemas import (
    SavedPlaceRequest,
    SavedPlaceResponse,
    SignInCodeRequest,
    SignInRequest,
    SignInResponse,
)
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.rate_limits.client_ip import ClientIp

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204)
async def send_sign_in_code(context: RequestContext, client_ip: ClientIp, body: SignInCodeRequest) -> None:
    await sign_in.send_sign_in_code(context, body.email, client_ip)


@router.post("/auth/verify")
async def verify_sign_in_code(
    context: RequestContext, client_ip: ClientIp, body: SignInRequest
) -> SignInResponse:
    return await sign_in.sign_in(context, body, client_ip)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(context: RequestContext, claims: CurrentClaims) -> None:
    await sign_in.sign_out(context, claims)


@router.get("/account/places")
async def list_saved_places(context: RequestContext, user: CurrentUser) -> Page[SavedPlaceResponse]:
    places = await saved_places.list_saved_places(context.session, user)
    return Page(items=[SavedPlaceResponse.model_validate(place) for place in places])


@router.put("/account/places/{kind}")
async def save_place(
    context: RequestContext, user: CurrentUser, kind: PlaceKind, body: SavedPlaceRequest
) -> SavedPlaceResponse:
    return SavedPlaceResponse.model_validate(await saved_places.save_place(context.session, user, kind, body))


@router.delete("/account/places/{kind}", status_code=204)
async def delete_saved_place(context: RequestContext, user: CurrentUser, kind: PlaceKind) -> None:
    await saved_places.delete_saved_place(context.session, user, kind)
