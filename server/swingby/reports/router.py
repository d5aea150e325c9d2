from typing import Annotated

from fastapi import APIRouter, Query

from swingby.companies.access import AdministeredCompany
from swingby.core.context import RequestContext
from swingby.reports.company_spend import build_spend_report
from swingby.reports.company_statement import list_statement_rows
from swingby.reports.schemas import DateRange, SpendExportQuery, SpendReport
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
