from swingby.adapters.errors import PaymentUnavailableError

VAULT_TIMEOUT = PaymentUnavailableError("card vault request failed: ReadTimeout")


def summarize_payments(card_vault):
    """Return (amount_cents, state) of each authorization, oldest first."""
    return [(payment.amount_cents, payment.state) for payment in card_vault.payments]
