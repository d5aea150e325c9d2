from swingby.core.errors import ApiError, ConflictError, ServiceUnavailableError, ValidationFailedError


class CardDeclinedError(ApiError):
    status_code = 402
    code = "card_declined"

    def __init__(self) -> None:
        super().__init__("the card vault declined the authorization")


class CaptureFailedError(ConflictError):
    code = "capture_failed"


class AlreadyCapturedError(Exception):
    pass


class PaymentUnavailableError(ServiceUnavailableError):
    code = "payment_unavailable"


class UnregisteredDeviceError(Exception):
    pass


class PushUnavailableError(ServiceUnavailableError):
    code = "push_unavailable"


class RecipientRejectedError(ValidationFailedError):
    code = "email_rejected"


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
