from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from swingby.core.field_types import constrain_line
from swingby.core.schemas import OMITTED, ApiModel
from swingby.payments.models import CardLabel


class PaymentMethodCreate(ApiModel):
    # It becomes a URL path segment at the vault, so it must not be "." or "..".
    provider_ref: Annotated[str, StringConstraints(max_length=255, pattern=r"^[A-Za-z0-9_-][!-~]*$")]
    brand: Annotated[str, constrain_line(30, min_length=1)]
    last4: Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
    exp_month: Annotated[int, Field(ge=1, le=12)]
    exp_year: Annotated[int, Field(ge=2000, le=2200)]
    label: CardLabel = CardLabel.PERSONAL


class PaymentMethodUpdate(ApiModel):
    label: CardLabel = OMITTED
    is_default: bool = OMITTED


class CardSummary(ApiModel):
    brand: str
    last4: str
    label: CardLabel


class PaymentMethodResponse(CardSummary):
    id: UUID
    exp_month: int
    exp_year: int
    is_default: bool
