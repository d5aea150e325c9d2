"""In-memory adapters for the dev server and the tests."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import uuid4

from swingby.adapters.errors import AlreadyCapturedError, CaptureFailedError, CardDeclinedError
from swingby.adapters.interfaces import Adapters, DevicePlatform, MailMessage, PushMessage

DECLINED_REF_PREFIX = "fake_0002_"


class AdjustableClock:
    """Runs at the speed of the system clock from wherever it was last set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration


@dataclass
class FakePayment:
    provider_ref: str
    amount_cents: int
    state: Literal["authorized", "captured", "voided", "refunded"] = "authorized"


class FakeCardVault:
    def __init__(self) -> None:
        self.payments_by_intent_id: dict[str, FakePayment] = {}
        self.deleted_refs: set[str] = set()
        self._intent_ids_by_key: dict[str, str | None] = {}

    @property
    def payments(self) -> list[FakePayment]:
        return list(self.payments_by_intent_id.values())

    async def authorize(self, provider_ref: str, amount_cents: int, idempotency_key: str) -> str:
        if idempotency_key not in self._intent_ids_by_key:
            self._intent_ids_by_key[idempotency_key] = self._create_payment(provider_ref, amount_cents)
        payment_intent_id = self._intent_ids_by_key[idempotency_key]
        if payment_intent_id is None:
            raise CardDeclinedError
        return payment_intent_id

    async def capture(self, payment_intent_id: str) -> None:
        payment = self._get_payment(payment_intent_id)
        if payment.state == "voided":
            raise CaptureFailedError("the authorization is voided")
        if payment.state == "authorized":
            payment.state = "captured"

    async def void(self, payment_intent_id: str) -> None:
        payment = self._get_payment(payment_intent_id)
        if payment.state in ("captured", "refunded"):
            raise AlreadyCapturedError
        payment.state = "voided"

    async def refund(self, payment_intent_id: str) -> None:
        self._get_payment(payment_intent_id).state = "refunded"

    async def delete_token(self, provider_ref: str) -> None:
        self.deleted_refs.add(provider_ref)

    def _create_payment(self, provider_ref: str, amount_cents: int) -> str | None:
        if provider_ref.startswith(DECLINED_REF_PREFIX) or provider_ref in self.deleted_refs:
            return None
        payment_intent_id = f"fake_intent_{uuid4().hex}"
        self.payments_by_intent_id[payment_intent_id] = FakePayment(provider_ref, amount_cents)
        return payment_intent_id

    def _get_payment(self, payment_intent_id: str) -> FakePayment:
        # The dev database outlives this object, so an unknown id is an authorization from before a restart.
        return self.payments_by_intent_id.get(payment_intent_id, FakePayment("unknown", 0))


class FakePushService:
    def __init__(self) -> None:
        self.messages_by_token: dict[str, list[PushMessage]] = {}

    async def send_push(self, token: str, platform: DevicePlatform, message: PushMessage) -> None:
        self.messages_by_token.setdefault(token, []).append(message)


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    async def send_mail(self, message: MailMessage) -> None:
        self.messages.append(message)
        print(f"Mail to {message.to}: {message.subject}", flush=True)


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    card_vault: FakeCardVault = field(default_factory=FakeCardVault)
    push_service: FakePushService = field(default_factory=FakePushService)
    mailer: FakeMailer = field(default_factory=FakeMailer)
    clock: AdjustableClock = field(default_factory=AdjustableClock)
