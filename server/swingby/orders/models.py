from datetime import datetime
from uuid import UUID

from sqlmodel import CheckConstraint, Field, Index, text

from swingby.core.tables import Table, ValidatedJson, build_enum_type
from swingby.orders.schemas import OrderLine, OrderState, RejectionCause
from swingby.payments.schemas import CardSummary
from swingby.rewards.schemas import StampOutcome


class Order(Table, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint(
            "total_cents = subtotal_cents + tax_cents - perk_credit_cents - stamp_reward_cents",
            name="amounts_add_up",
        ),
        CheckConstraint(
            "least(subtotal_cents, tax_cents, perk_credit_cents, stamp_reward_cents, total_cents) >= 0",
            name="amounts_not_negative",
        ),
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", "due_at"),
        Index(None, "restaurant_id", "due_at"),
        Index(None, "state", "due_at", postgresql_where=text("state IN ('pending_payment', 'placed')")),
    )

    # Chosen by the app, which makes POST /orders idempotent.
    id: UUID = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    restaurant_id: UUID = Field(foreign_key="restaurants.id")
    run_id: UUID | None = Field(foreign_key="runs.id", index=True)
    state: OrderState = Field(default=OrderState.PENDING_PAYMENT, sa_type=build_enum_type(OrderState))
    lines: list[OrderLine] = Field(sa_type=ValidatedJson(list[OrderLine]))
    pickup_code: str

    subtotal_cents: int
    tax_cents: int
    perk_credit_cents: int
    stamp_reward_cents: int
    total_cents: int
    card: CardSummary | None = Field(default=None, sa_type=ValidatedJson(CardSummary))
    # The attempt that is authorizing or has paid. Null after a failed attempt and for a total of 0.
    payment_attempt_id: UUID | None = None
    payment_intent_id: str | None = None

    pickup_at: datetime | None
    # The slot whose capacity the order uses, which an ASAP order has too.
    slot_at: datetime | None
    # When preparation has to start.
    due_at: datetime
    promised_at: datetime

    rejection_cause: RejectionCause | None = Field(default=None, sa_type=build_enum_type(RejectionCause))
    rejection_reason: str | None = None
    stamp_outcome: StampOutcome | None = Field(default=None, sa_type=build_enum_type(StampOutcome))
    created_at: datetime
    placed_at: datetime | None = None
    # When staff first saw the order: on being placed or, in a run, when the run was sent.
    queued_at: datetime | None = None
    accepted_at: datetime | None = None
    ready_at: datetime | None = None
    collected_at: datetime | None = None
    refunded_at: datetime | None = None
