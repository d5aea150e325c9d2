from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, text

from swingby.core.tables import Table, build_enum_type


class CardLabel(StrEnum):
    PERSONAL = "personal"
    COMPANY = "company"


class PaymentMethod(Table, table=True):
    __tablename__ = "payment_methods"
    __table_args__ = (
        Index("uq_payment_methods_default", "user_id", unique=True, postgresql_where=text("is_default")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    provider_ref: str = Field(unique=True, repr=False)
    brand: str
    last4: str
    exp_month: int
    exp_year: int
    label: CardLabel = Field(sa_type=build_enum_type(CardLabel))
    is_default: bool
    created_at: datetime
    # A deleted card's row remains until each of its attempts is settled.
    deleted_at: datetime | None = None


class AttemptState(StrEnum):
    AUTHORIZING = "authorizing"
    AUTHORIZED = "authorized"
    FAILED = "failed"


class PaymentAttempt(Table, table=True):
    """One authorization at the card vault. Its id is the idempotency key there."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_positive"),
        Index(None, "created_at", postgresql_where=text("settled_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_id: UUID = Field(foreign_key="orders.id", ondelete="CASCADE", index=True)
    payment_method_id: UUID | None = Field(foreign_key="payment_methods.id", ondelete="SET NULL", index=True)
    amount_cents: int
    # Identifies the request body, so that an identical repeat resumes this attempt.
    request_hash: str
    state: AttemptState = Field(default=AttemptState.AUTHORIZING, sa_type=build_enum_type(AttemptState))
    payment_intent_id: str | None = None
    created_at: datetime
    # Set once no authorization can be open: declined, captured or released.
    settled_at: datetime | None = None
