from swingby.accounts.models import User
from swingby.accounts.schemas import UserResponse, UserUpdate
from swingby.accounts.service import lock_acting_user, publish_account_change
from swingby.companies.access import find_employment
from swingby.companies.schemas import CompanySummary
from swingby.core.context import Context
from swingby.memberships.schemas import AccountResponse


async def get_account(context: Context, user: User) -> AccountResponse:
    employment = await find_employment(context.session, user.id)
    return AccountResponse(
        **UserResponse.read_fields(user),
        currency=context.settings.currency,
        company=CompanySummary.model_validate(employment.company) if employment else None,
    )


async def update_account(context: Context, user: User, request: UserUpdate) -> AccountResponse:
    await lock_acting_user(context.session, user)
    if request.display_name:
        user.display_name = request.display_name
    if request.notification_settings:
        changes = request.notification_settings.get_provided_fields()
        user.notification_settings = user.notification_settings.model_copy(update=changes)
    publish_account_change(context.session, user.id)
    await context.session.commit()
    return await get_account(context, user)
