from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import select

from dev.seed.order_history import seed_order_history
from dev.seed.users import create_customer, create_user
from swingby.accounts.models import User
from swingby.companies.schemas import CompanyCreate
from swingby.core.context import Context
from swingby.memberships.company_members import add_company_member, create_company
from swingby.perks.credit_grants import grant_credit
from swingby.perks.incentives import create_incentive
from swingby.perks.meal_plans import create_meal_plan, get_meal_plan
from swingby.perks.periods import PlanPeriod
from swingby.perks.schemas import CreditGrantCreate, IncentiveCreate, MealPlanCreate
from swingby.restaurants.models import Restaurant

MEAL_PLAN = MealPlanCreate(
    name="Weekday lunch", amount_cents=1500, period=PlanPeriod.DAY, allowed_days=[1, 2, 3, 4, 5]
)
INCENTIVE_RESTAURANT_NAME = "Kumo Noodle Bar"
OTHER_EMPLOYEE_NAMES = ("Lena Fischer", "Theo Brandt", "Amara Diallo", "Ken Watanabe", "Rosa Marín")


async def seed_company(context: Context, customers: Sequence[User]) -> None:
    admin = await create_customer(context, "dana@example.com", "Dana Whitfield")
    company = await create_company(
        context, admin, CompanyCreate(name="Northwind", time_zone="America/Los_Angeles")
    )
    plan_id = (await create_meal_plan(context, company, MEAL_PLAN)).id

    employees = list(customers)
    for name in OTHER_EMPLOYEE_NAMES:
        employees.append(await create_user(context, f"{name.split()[0].lower()}@example.com", name))
    for employee in employees:
        await add_company_member(context, company, employee, meal_plan_id=plan_id)

    end_date = (context.now + timedelta(days=90)).date()
    statement = select(Restaurant.id).where(Restaurant.name == INCENTIVE_RESTAURANT_NAME)
    restaurant_id = (await context.session.exec(statement)).one()
    incentive = IncentiveCreate(restaurant_id=restaurant_id, bonus_percent=20, ends_at=end_date)
    await create_incentive(context, admin, company, incentive)
    credit = CreditGrantCreate(
        user_ids=[employees[0].id], amount_cents=1000, message="Thanks for the launch!", expires_on=end_date
    )
    await grant_credit(context, company, credit)

    plan = await get_meal_plan(context.session, company.id, plan_id)
    await seed_order_history(context, company, plan, incentive, employees)
