from swingby.accounts.models import User
from swingby.accounts.schemas import UserResponse, UserUpdate
from swingby.accounts.service import publish_account_change
from swingby.core.context import Context
from swingby.memberships.schemas import AccountResponse


async def get_account(context: Context, user: User) -> AccountResponse:
    return AccountResponse(**UserResponse.read_fields(user), currency=context.settings.currency)


async def update_account(context: Context, user: User, request: UserUpdate) -> AccountResponse:
    user.sqlmodel_update(request.get_provided_fields())
    publish_account_change(context.session, user.id)
    await context.session.commit()
    return await get_account(context, user)
