from collections.abc import Sequence
from uuid import UUID

from sqlmodel import bindparam, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import lock_acting_user
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.payments.errors import CardAlreadySavedError, PaymentMethodRequiredError, WalletFullError
from swingby.payments.models import PaymentMethod
from swingby.payments.schemas import PaymentMethodCreate, PaymentMethodUpdate

MAX_CARDS_PER_USER = 20


_SELECT_WALLET = (
    select(PaymentMethod)
    .where(PaymentMethod.user_id == bindparam("user_id"), col(PaymentMethod.deleted_at).is_(None))
    .order_by(col(PaymentMethod.created_at))
)


async def list_payment_methods(session: AsyncSession, user: User) -> Sequence[PaymentMethod]:
    return (await session.exec(_SELECT_WALLET, params={"user_id": user.id})).all()


async def get_checkout_payment_method(
    session: AsyncSession, user: User, payment_method_id: UUID | None
) -> PaymentMethod:
    """Return the user's card payment_method_id, or their default card if it is None."""
    for method in await list_payment_methods(session, user):
        if method.id == payment_method_id or (payment_method_id is None and method.is_default):
            return method
    raise PaymentMethodRequiredError(payment_method_id)


async def add_payment_method(context: Context, user: User, request: PaymentMethodCreate) -> PaymentMethod:
    """Save a card, as the default if the user has no valid one. A repeat returns the saved card."""
    await lock_acting_user(context.session, user)
    saved_methods = await list_payment_methods(context.session, user)

    statement = select(PaymentMethod).where(PaymentMethod.provider_ref == request.provider_ref)
    if existing_method := (await context.session.exec(statement)).first():
        if existing_method not in saved_methods:
            raise CardAlreadySavedError
        return existing_method
    if len(saved_methods) >= MAX_CARDS_PER_USER:
        raise WalletFullError(MAX_CARDS_PER_USER)

    current_month = (context.now.year, context.now.month)
    has_valid_default = any(
        method.is_default and (method.exp_year, method.exp_month) >= current_month for method in saved_methods
    )
    if not has_valid_default:
        await _clear_default(context.session, user)
    payment_method = PaymentMethod(
        **request.model_dump(),
        user_id=user.id,
        is_default=not has_valid_default,
        created_at=context.now,
    )
    context.session.add(payment_method)
    await context.session.commit()
    return payment_method


async def lock_payment_method(session: AsyncSession, user: User, payment_method_id: UUID) -> PaymentMethod:
    await lock_acting_user(session, user)
    for method in await list_payment_methods(session, user):
        if method.id == payment_method_id:
            return method
    raise NotFoundError("payment method", payment_method_id)


async def update_payment_method(
    session: AsyncSession, user: User, payment_method_id: UUID, request: PaymentMethodUpdate
) -> PaymentMethod:
    payment_method = await lock_payment_method(session, user, payment_method_id)
    if request.is_default:
        await _clear_default(session, user)
    payment_method.sqlmodel_update(request.get_provided_fields())
    await session.commit()
    return payment_method


async def _clear_default(session: AsyncSession, user: User) -> None:
    await session.exec(
        update(PaymentMethod).where(col(PaymentMethod.user_id) == user.id).values(is_default=False)
    )
