from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.payments import wallet
from swingby.payments.schemas import PaymentMethodCreate, PaymentMethodResponse

router = APIRouter(prefix="/payment-methods", tags=["payments"])


@router.get("")
async def list_payment_methods(context: RequestContext, user: CurrentUser) -> Page[PaymentMethodResponse]:
    payment_methods = await wallet.list_payment_methods(context.session, user)
    return Page(items=[PaymentMethodResponse.model_validate(method) for method in payment_methods])


@router.post("", status_code=201)
async def add_payment_method(
    context: RequestContext, user: CurrentUser, body: PaymentMethodCreate
) -> PaymentMethodResponse:
    return PaymentMethodResponse.model_validate(await wallet.add_payment_method(context, user, body))
