from typing import Annotated

from fastapi import APIRouter, Query

from swingby.companies.access import AdministeredCompany
from swingby.core.context import RequestContext
from swingby.reports.company_spend import build_spend_report
from swingby.reports.company_statement import list_statement_rows
from swingby.reports.restaurant_sales import build_sales_report, list_sales_rows
from swingby.reports.schemas import DateRange, SalesReport, SpendExportQuery, SpendReport
from swingby.restaurants.access import OwnedRestaurant
from swingby.spreadsheets.writing import CSV_ROUTE_OPTIONS, CsvResponse, create_csv_response

router = APIRouter(tags=["reports"])


@router.get("/companies/{company_id}/spend")
async def get_spend_report(
    context: RequestContext, company: AdministeredCompany, query: Annotated[DateRange, Query()]
) -> SpendReport:
    return await build_spend_report(context.session, company, query)


@router.get("/companies/{company_id}/spend.csv", **CSV_ROUTE_OPTIONS)
async def export_spend_report(
    context: RequestContext, company: AdministeredCompany, query: Annotated[SpendExportQuery, Query()]
) -> CsvResponse:
    rows = await list_statement_rows(context.session, company, query)
    await context.release_connection()
    return await create_csv_response(f"swingby-spend-{query.first_date}-to-{query.last_date}.csv", rows)


@router.get("/merchant/restaurants/{restaurant_id}/sales")
async def get_sales_report(
    context: RequestContext, restaurant: OwnedRestaurant, query: Annotated[DateRange, Query()]
) -> SalesReport:
    return await build_sales_report(context.session, restaurant, query)


@router.get("/merchant/restaurants/{restaurant_id}/sales.csv", **CSV_ROUTE_OPTIONS)
async def export_sales_report(
    context: RequestContext, restaurant: OwnedRestaurant, query: Annotated[DateRange, Query()]
) -> CsvResponse:
    rows = await list_sales_rows(context.session, restaurant, query)
    return await create_csv_response(f"swingby-sales-{query.first_date}-to-{query.last_date}.csv", rows)
