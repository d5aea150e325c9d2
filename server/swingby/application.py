from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from swingby.account_deletion.router import router as account_deletion_router
from swingby.accounts.router import router as accounts_router
from swingby.adapters.interfaces import Adapters
from swingby.checkout.router import router as checkout_router
from swingby.core.body_limit import BodyLimitMiddleware
from swingby.core.context import Runtime
from swingby.core.database import Database
from swingby.core.error_handlers import add_error_handlers
from swingby.core.health import router as health_router
from swingby.core.load_shedding import LoadSheddingMiddleware
from swingby.core.request_logging import RequestLoggingMiddleware
from swingby.core.schemas import ErrorResponse
from swingby.core.settings import Settings
from swingby.discovery.router import router as discovery_router
from swingby.events.hub import EventHub
from swingby.events.router import router as events_router
from swingby.fulfillment.merchant_router import router as merchant_fulfillment_router
from swingby.fulfillment.router import router as fulfillment_router
from swingby.geocoding.router import router as geocoding_router
from swingby.jobs import run_background_work
from swingby.media.storage import MEDIA_URL_PREFIX, MediaFiles
from swingby.memberships.company_router import router as companies_router
from swingby.memberships.router import router as memberships_router
from swingby.memberships.staff_router import router as staff_router
from swingby.menu_import.router import router as menu_import_router
from swingby.menus.merchant_router import router as merchant_menus_router
from swingby.menus.router import router as menus_router
from swingby.notifications.router import router as notifications_router
from swingby.orders.router import router as orders_router
from swingby.payments.router import router as payments_router
from swingby.perks.router import router as perks_router
from swingby.reports.router import router as reports_router
from swingby.restaurants.router import router as restaurants_router
from swingby.rewards.router import router as rewards_router
from swingby.runs.router import router as runs_router
from swingby.teams.router import router as teams_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    orders_router,
    discovery_router,
    menus_router,
    checkout_router,
    runs_router,
    merchant_fulfillment_router,
    fulfillment_router,
    memberships_router,
    accounts_router,
    payments_router,
    rewards_router,
    teams_router,
    perks_router,
    companies_router,
    reports_router,
    geocoding_router,
    restaurants_router,
    merchant_menus_router,
    menu_import_router,
    staff_router,
    notifications_router,
    account_deletion_router,
    events_router,
    health_router,
)


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters, Database(settings.database_url))
    event_hub = EventHub()

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with run_background_work(runtime, event_hub):
            yield
        await runtime.database.close()

    app = FastAPI(
        title="Swingby",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "An error."}},
        generate_unique_id_function=lambda route: route.name,
        telemetry={"tracing": False, "metrics": False, "logs": False, "operation_spans": False},
        separate_input_output_schemas=False,
        # Both pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.runtime = runtime
    app.state.event_hub = event_hub
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(LoadSheddingMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    app.mount(MEDIA_URL_PREFIX, MediaFiles(directory=settings.media_directory))
    return app
