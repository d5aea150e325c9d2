from uuid import UUID

from swingby.core.errors import ConflictError


class PaymentMethodRequiredError(ConflictError):
    code = "payment_method_required"

    def __init__(self, payment_method_id: UUID | None) -> None:
        super().__init__(f"user has no saved card for paymentMethodId={payment_method_id or 'default'}")


class CardAlreadySavedError(ConflictError):
    code = "card_already_saved"

    def __init__(self) -> None:
        super().__init__("providerRef is already in use")


class WalletFullError(ConflictError):
    code = "wallet_full"

    def __init__(self, max_card_count: int) -> None:
        super().__init__(f"user already has the limit of {max_card_count} saved cards")
