from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.companies.models import Company, CompanyMember
from swingby.companies.service import lock_company, lock_member_ids, publish_to_admins, publish_to_members
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.idempotency import find_created_row
from swingby.core.sql import build_any_condition
from swingby.invitations.models import Invitation
from swingby.perks.cost_estimates import calculate_max_monthly_cents
from swingby.perks.errors import MealPlanInUseError
from swingby.perks.models import MealPlan, PerkCharge
from swingby.perks.schemas import (
    MealPlanCreate,
    MealPlanFields,
    MealPlanResponse,
    MealPlanUpdate,
    PlanAssignment,
)
from swingby.restaurants.models import IS_LISTED, Restaurant
from swingby.restaurants.schemas import RestaurantSummary


async def _find_meal_plan(session: AsyncSession, company_id: UUID, meal_plan_id: UUID) -> MealPlan | None:
    plan = await session.get(MealPlan, meal_plan_id)
    return plan if plan and plan.company_id == company_id else None


async def get_meal_plan(session: AsyncSession, company_id: UUID, meal_plan_id: UUID) -> MealPlan:
    plan = await _find_meal_plan(session, company_id, meal_plan_id)
    if plan is None:
        raise NotFoundError("meal plan", meal_plan_id)
    return plan


async def list_plans_with_member_counts(
    session: AsyncSession, company_id: UUID
) -> Sequence[tuple[MealPlan, int]]:
    member_count = select(func.count()).where(CompanyMember.meal_plan_id == MealPlan.id).scalar_subquery()
    statement = select(MealPlan, member_count).where(MealPlan.company_id == company_id)
    return (await session.exec(statement.order_by(col(MealPlan.created_at)))).all()


async def list_plan_restaurants(session: AsyncSession, *plans: MealPlan) -> list[RestaurantSummary]:
    restaurant_ids = {restaurant_id for plan in plans for restaurant_id in plan.restaurant_ids}
    statement = select(Restaurant).where(build_any_condition(col(Restaurant.id), restaurant_ids), IS_LISTED)
    return [
        RestaurantSummary.model_validate(row)
        for row in await session.exec(statement.order_by(col(Restaurant.name)))
    ]


async def _count_invitations_by_plan(session: AsyncSession, company_id: UUID) -> Counter[UUID | None]:
    statement = (
        select(Invitation.meal_plan_id, func.count())
        .where(Invitation.company_id == company_id)
        .group_by(col(Invitation.meal_plan_id))
    )
    return Counter(dict((await session.exec(statement)).all()))


async def _list_charged_plan_ids(session: AsyncSession, company_id: UUID) -> set[UUID]:
    # With EXISTS, the planner scans every charge for a plan that has none. ORDER BY selects the index.
    next_charged_plan_id = (
        select(PerkCharge.meal_plan_id)
        .where(col(PerkCharge.meal_plan_id) >= MealPlan.id)
        .order_by(col(PerkCharge.meal_plan_id))
        .limit(1)
        .scalar_subquery()
    )
    has_charge = next_charged_plan_id == MealPlan.id
    return set(await session.exec(select(MealPlan.id).where(MealPlan.company_id == company_id, has_charge)))


async def list_meal_plans(session: AsyncSession, company_id: UUID) -> list[MealPlanResponse]:
    rows = await list_plans_with_member_counts(session, company_id)
    restaurants = await list_plan_restaurants(session, *(plan for plan, _ in rows))
    invited_counts = await _count_invitations_by_plan(session, company_id)
    charged_plan_ids = await _list_charged_plan_ids(session, company_id)
    return [
        MealPlanResponse(
            **MealPlanFields.read_fields(plan),
            restaurants=[restaurant for restaurant in restaurants if restaurant.id in plan.restaurant_ids],
            member_count=member_count,
            invited_count=invited_counts[plan.id],
            max_monthly_cents=calculate_max_monthly_cents(plan, member_count + invited_counts[plan.id]),
            has_funded_order=plan.id in charged_plan_ids,
        )
        for plan, member_count in rows
    ]


async def create_meal_plan(context: Context, company: Company, request: MealPlanCreate) -> MealPlanResponse:
    await lock_company(context.session, company.id)
    if plan := await find_created_row(context.session, MealPlan, request.id, company_id=company.id):
        plan.sqlmodel_update(dict(request))
    else:
        plan = MealPlan(**dict(request), company_id=company.id, created_at=context.now)
        context.session.add(plan)
    return await _save_plan(context.session, plan)


async def update_meal_plan(
    session: AsyncSession, company: Company, meal_plan_id: UUID, request: MealPlanUpdate
) -> MealPlanResponse:
    await lock_company(session, company.id)
    plan = await get_meal_plan(session, company.id, meal_plan_id)
    plan.sqlmodel_update(request.get_provided_fields())
    return await _save_plan(session, plan)


async def _save_plan(session: AsyncSession, plan: MealPlan) -> MealPlanResponse:
    await publish_to_members(session, plan.company_id)
    responses = await list_meal_plans(session, plan.company_id)
    await session.commit()
    return next(response for response in responses if response.id == plan.id)


async def delete_meal_plan(session: AsyncSession, company: Company, meal_plan_id: UUID) -> None:
    """Delete a plan that has funded no order. Its members and invitations are left without a plan."""
    await lock_company(session, company.id)
    plan = await _find_meal_plan(session, company.id, meal_plan_id)
    if plan is None:
        return
    if plan.id in await _list_charged_plan_ids(session, company.id):
        raise MealPlanInUseError(plan.id)
    for table in (CompanyMember, Invitation):
        await session.exec(update(table).where(col(table.meal_plan_id) == plan.id).values(meal_plan_id=None))
    await session.delete(plan)
    await publish_to_members(session, company.id)
    await session.commit()


async def assign_meal_plan(session: AsyncSession, company: Company, request: PlanAssignment) -> None:
    member_ids = await lock_member_ids(session, company.id, request.user_ids)
    if request.meal_plan_id:
        await get_meal_plan(session, company.id, request.meal_plan_id)
    await session.exec(
        update(CompanyMember)
        .where(build_any_condition(col(CompanyMember.user_id), member_ids))
        .values(meal_plan_id=request.meal_plan_id)
    )
    await publish_to_admins(session, company.id, *member_ids)
    await session.commit()
