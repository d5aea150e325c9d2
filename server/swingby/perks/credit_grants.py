from sqlmodel import col, func, insert, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.adapters.interfaces import PushMessage
from swingby.companies.models import Company, CompanyMember
from swingby.companies.service import lock_member_ids, publish_to_admins
from swingby.core.context import Context
from swingby.core.dates import get_local_date
from swingby.core.formatting import format_amount, format_date
from swingby.core.idempotency import find_created_row
from swingby.core.pagination import Page, PageQuery, build_page, paginate_newest_first
from swingby.core.sql import build_any_condition
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.perks.errors import DateInPastError
from swingby.perks.models import CreditBalance, CreditGrant
from swingby.perks.schemas import CreditGrantCreate, CreditGrantFields, CreditGrantResponse

MAX_RECIPIENT_NAMES = 3

# Chosen by id, because choosing by name would read all of a grant's recipients.
_RECIPIENT_NAMES = func.array(
    select(User.display_name)
    .join(CreditBalance, col(CreditBalance.user_id) == User.id)
    .where(CreditBalance.credit_grant_id == CreditGrant.id, User.display_name != "")
    .order_by(col(CreditBalance.user_id))
    .limit(MAX_RECIPIENT_NAMES)
    .scalar_subquery()
)


async def grant_credit(context: Context, company: Company, request: CreditGrantCreate) -> CreditGrant:
    session = context.session
    member_ids = await lock_member_ids(session, company.id, request.user_ids)
    if earlier_grant := await find_created_row(session, CreditGrant, request.id, company_id=company.id):
        return earlier_grant
    today = get_local_date(context.now, company.time_zone)
    if request.expires_on < today:
        raise DateInPastError("expiresOn", request.expires_on, today)

    grant = CreditGrant(
        **request.model_dump(exclude={"user_ids"}),
        company_id=company.id,
        recipient_count=len(member_ids),
        created_at=context.now,
    )
    session.add(grant)
    recipients = select(CompanyMember.user_id).where(
        build_any_condition(col(CompanyMember.user_id), member_ids)
    )
    balances = recipients.add_columns(literal(grant.id), literal(grant.amount_cents))
    await session.exec(
        insert(CreditBalance).from_select(["user_id", "credit_grant_id", "remaining_cents"], balances)
    )

    await enqueue_push(context, member_ids, PushCategory.PERKS, _build_push(context, company, grant))
    await publish_to_admins(session, company.id, *member_ids)
    await session.commit()
    return grant


def _build_push(context: Context, company: Company, grant: CreditGrant) -> PushMessage:
    title = f"{company.name} sent you {format_amount(grant.amount_cents, context.settings.currency)}"
    body = grant.message or f"Use it by {format_date(grant.expires_on)}."
    return PushMessage(title, body, {"type": "credit_granted"}, collapse_id=f"credit_granted:{grant.id}")


async def describe_credit_grant(session: AsyncSession, grant: CreditGrant) -> CreditGrantResponse:
    statement = select(CreditGrant, _RECIPIENT_NAMES).where(CreditGrant.id == grant.id)
    return _build_response(*(await session.exec(statement)).one())


async def list_credit_grants(
    session: AsyncSession, company: Company, query: PageQuery
) -> Page[CreditGrantResponse]:
    statement = select(CreditGrant, _RECIPIENT_NAMES).where(CreditGrant.company_id == company.id)
    rows = await session.exec(
        paginate_newest_first(statement, query, col(CreditGrant.created_at), col(CreditGrant.id))
    )
    return build_page(
        [_build_response(*row) for row in rows],
        query,
        get_sort_key=lambda grant: (grant.created_at, grant.id),
        build_item=lambda grant: grant,
    )


def _build_response(grant: CreditGrant, recipient_names: list[str]) -> CreditGrantResponse:
    return CreditGrantResponse(
        **CreditGrantFields.read_fields(grant),
        recipient_count=grant.recipient_count,
        recipient_names=sorted(recipient_names, key=str.casefold),
    )
