from datetime import datetime
from typing import Literal
from uuid import UUID

from swingby.checkout.schemas import LineUnavailableReason
from swingby.core.errors import ConflictError, ValidationFailedError
from swingby.menus.schemas import ModifierGroup


class ItemUnavailableError(ConflictError):
    code = "item_unavailable"

    def __init__(self, reasons_by_line_index: dict[int, LineUnavailableReason]) -> None:
        reasons = reasons_by_line_index.items()
        super().__init__(
            "; ".join(f"lines.{index} is unavailable: reason={reason}" for index, reason in reasons),
            {"lines": [{"index": index, "reason": reason} for index, reason in reasons]},
        )


class InvalidSelectionError(ValidationFailedError):
    def __init__(self, line_index: int, group: ModifierGroup) -> None:
        super().__init__(
            f"lines.{line_index}.chosenOptions needs {group.min} to {group.max} distinct options "
            f"of group {group.name!r}",
            {"lines": [{"index": line_index, "reason": LineUnavailableReason.OPTIONS_CHANGED}]},
        )


class OrderTooLargeError(ValidationFailedError):
    code = "order_too_large"

    def __init__(self, subtotal_cents: int, max_subtotal_cents: int) -> None:
        super().__init__(f"subtotalCents={subtotal_cents} exceeds the limit of {max_subtotal_cents}")


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"

    def __init__(self, pickup_at: datetime | None, reason: Literal["full", "not_offered"]) -> None:
        super().__init__(
            f"no pickup slot for pickupAt={pickup_at.isoformat() if pickup_at else 'ASAP'}: reason={reason}",
            {"reason": reason},
        )


class TotalChangedError(ConflictError):
    code = "total_changed"

    def __init__(self, expected_total_cents: int, total_cents: int) -> None:
        super().__init__(
            f"expectedTotalCents={expected_total_cents} differs from totalCents={total_cents}",
            {"totalCents": total_cents},
        )


class PaymentSupersededError(ConflictError):
    code = "payment_superseded"

    def __init__(self, order_id: UUID) -> None:
        super().__init__(f"the payment attempt of order {order_id} timed out or was replaced by a later one")
