from fastapi import APIRouter

from swingby.accounts.authentication import CurrentClaims
from swingby.core.context import RequestContext
from swingby.notifications import devices
from swingby.notifications.schemas import DeviceRequest

router = APIRouter(tags=["notifications"])


@router.post("/devices", status_code=204)
async def register_device(context: RequestContext, claims: CurrentClaims, body: DeviceRequest) -> None:
    await devices.register_device(context.session, claims, body)


@router.delete("/devices", status_code=204)
async def unregister_device(context: RequestContext, claims: CurrentClaims) -> None:
    await devices.unregister_device(context.session, claims)
