"""Routes that expose the fakes. They exist only on the dev server."""

from fastapi import APIRouter

from dev.background_work import run_due_work
from dev.fakes import FakeAdapters
from swingby.adapters.interfaces import MailMessage
from swingby.core.context import Runtime
from swingby.core.field_types import Timestamp
from swingby.core.pagination import Page
from swingby.core.schemas import ApiModel


class PushResponse(ApiModel):
    title: str
    body: str
    data: dict[str, str]


class PaymentResponse(ApiModel):
    provider_ref: str
    amount_cents: int
    state: str


class ClockUpdate(ApiModel):
    now: Timestamp


def create_dev_router(runtime: Runtime, adapters: FakeAdapters) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mail(to: str) -> Page[MailMessage]:
        """List the mail sent to an address, newest first."""
        messages = reversed(adapters.mailer.messages)
        return Page(items=[message for message in messages if message.to == to.strip().lower()])

    @router.get("/pushes")
    async def list_pushes(token: str) -> Page[PushResponse]:
        """List the pushes sent to a device token, oldest first."""
        messages = adapters.push_service.messages_by_token.get(token, [])
        return Page(items=[PushResponse.model_validate(message) for message in messages])

    @router.get("/payments")
    async def list_payments() -> Page[PaymentResponse]:
        return Page(
            items=[PaymentResponse.model_validate(payment) for payment in adapters.card_vault.payments]
        )

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockUpdate) -> None:
        """Move the clock, and run what has become due before answering."""
        adapters.clock.set_time(body.now)
        await run_due_work(runtime)

    return router
