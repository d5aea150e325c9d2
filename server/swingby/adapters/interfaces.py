"""The interfaces of the external services. Entry points choose the implementations."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class CardVault(Protocol):
    """Every call is idempotent, and raises PaymentUnavailableError when its outcome is unknown."""

    async def authorize(self, provider_ref: str, amount_cents: int, idempotency_key: str) -> str:
        """Return the payment intent id, or raise CardDeclinedError."""

    async def capture(self, payment_intent_id: str) -> None:
        """Raise CaptureFailedError if the authorization is voided or expired."""

    async def void(self, payment_intent_id: str) -> None:
        """Raise AlreadyCapturedError if the authorization is captured."""

    async def refund(self, payment_intent_id: str) -> None: ...

    async def delete_token(self, provider_ref: str) -> None: ...


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: dict[str, str]
    # A later message with the same collapse_id replaces this one on the device.
    collapse_id: str


class PushService(Protocol):
    async def send_push(self, token: str, platform: DevicePlatform, message: PushMessage) -> None:
        """Raise UnregisteredDeviceError for an invalidated token and PushUnavailableError otherwise."""


@dataclass(frozen=True)
class MailMessage:
    to: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, message: MailMessage) -> None:
        """Raise RecipientRejectedError for a permanent refusal and MailUnavailableError otherwise."""


@dataclass(frozen=True)
class Adapters:
    card_vault: CardVault
    push_service: PushService
    mailer: Mailer
    clock: Clock
