from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentUser
from swingby.companies.access import AdministeredCompany
from swingby.core.context import RequestContext
from swingby.core.pagination import Page, PageParameters
from swingby.perks import cost_estimates, credit_grants, incentives, meal_plans, overview, schemas

router = APIRouter(tags=["perks"])


@router.get("/perks")
async def get_perks(context: RequestContext, user: CurrentUser) -> schemas.PerksResponse:
    return await overview.get_perks(context, user.id)


@router.get("/companies/{company_id}/meal-plans")
async def list_meal_plans(
    context: RequestContext, company: AdministeredCompany
) -> Page[schemas.MealPlanResponse]:
    return Page(items=await meal_plans.list_meal_plans(context.session, company.id))


@router.post("/companies/{company_id}/meal-plans", status_code=201)
async def create_meal_plan(
    context: RequestContext, company: AdministeredCompany, body: schemas.MealPlanCreate
) -> schemas.MealPlanResponse:
    return await meal_plans.create_meal_plan(context, company, body)


@router.patch("/companies/{company_id}/meal-plans/{meal_plan_id}")
async def update_meal_plan(
    context: RequestContext, company: AdministeredCompany, meal_plan_id: UUID, body: schemas.MealPlanUpdate
) -> schemas.MealPlanResponse:
    return await meal_plans.update_meal_plan(context.session, company, meal_plan_id, body)


@router.delete("/companies/{company_id}/meal-plans/{meal_plan_id}", status_code=204)
async def delete_meal_plan(context: RequestContext, company: AdministeredCompany, meal_plan_id: UUID) -> None:
    """An unknown id succeeds too, so that a retry does."""
    await meal_plans.delete_meal_plan(context.session, company, meal_plan_id)


@router.get("/companies/{company_id}/meal-plan-estimate")
async def estimate_meal_plan_cost(
    company: AdministeredCompany, query: Annotated[schemas.CostEstimateQuery, Query()]
) -> schemas.CostEstimate:
    return cost_estimates.estimate_cost(query)


@router.post("/companies/{company_id}/meal-plan-assignments", status_code=204)
async def assign_meal_plan(
    context: RequestContext, company: AdministeredCompany, body: schemas.PlanAssignment
) -> None:
    await meal_plans.assign_meal_plan(context.session, company, body)


@router.get("/companies/{company_id}/credits")
async def list_credit_grants(
    context: RequestContext, company: AdministeredCompany, query: PageParameters
) -> Page[schemas.CreditGrantResponse]:
    return await credit_grants.list_credit_grants(context.session, company, query)


@router.post("/companies/{company_id}/credits", status_code=201)
async def grant_credit(
    context: RequestContext, company: AdministeredCompany, body: schemas.CreditGrantCreate
) -> schemas.CreditGrantResponse:
    grant = await credit_grants.grant_credit(context, company, body)
    return await credit_grants.describe_credit_grant(context.session, grant)


@router.get("/companies/{company_id}/incentives")
async def list_incentives(
    context: RequestContext, company: AdministeredCompany
) -> Page[schemas.IncentiveResponse]:
    return Page(items=await incentives.list_incentives(context, company.id))


@router.post("/companies/{company_id}/incentives", status_code=201)
async def create_incentive(
    context: RequestContext, user: CurrentUser, company: AdministeredCompany, body: schemas.IncentiveCreate
) -> schemas.IncentiveResponse:
    return await incentives.create_incentive(context, user, company, body)


@router.delete("/companies/{company_id}/incentives/{incentive_id}", status_code=204)
async def delete_incentive(context: RequestContext, company: AdministeredCompany, incentive_id: UUID) -> None:
    """An unknown id succeeds too, so that a retry does."""
    await incentives.delete_incentive(context, company, incentive_id)
