from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.payments import card_deletion, wallet
from swingby.payments.schemas import PaymentMethodCreate, PaymentMethodResponse, PaymentMethodUpdate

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


@router.patch("/{payment_method_id}")
async def update_payment_method(
    context: RequestContext, user: CurrentUser, payment_method_id: UUID, body: PaymentMethodUpdate
) -> PaymentMethodResponse:
    payment_method = await wallet.update_payment_method(context.session, user, payment_method_id, body)
    return PaymentMethodResponse.model_validate(payment_method)


@router.delete("/{payment_method_id}", status_code=204)
async def delete_payment_method(context: RequestContext, user: CurrentUser, payment_method_id: UUID) -> None:
    await card_deletion.delete_payment_method(context, user, payment_method_id)
