from typing import ClassVar


class ApiError(Exception):
    """A failure that the API reports as {code, message, details}."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, details: dict[str, object] | None = None) -> None:
        super().__init__(message)
        self.details = details or {}
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"this operation requires an owner of {resource_name} {resource_id}")


class NotFoundError(ApiError):
    """Also raised for another party's record, so that the answer does not reveal its existence."""

    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} {resource_id} not found", {"resource": resource_name})


class ConflictError(ApiError):
    status_code = 409


class ConcurrentUpdateError(ConflictError):
    code = "concurrent_update"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit_name: str, max_count: int, retry_after_seconds: int) -> None:
        super().__init__(
            f"rate limit {limit_name} exceeded: max_count={max_count}",
            {"retryAfterSeconds": retry_after_seconds},
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503


class DatabaseUnavailableError(ServiceUnavailableError):
    code = "database_unavailable"


class ServerOverloadedError(ServiceUnavailableError):
    code = "server_overloaded"

    def __init__(self, max_request_count: int) -> None:
        super().__init__(f"this process is already handling {max_request_count} requests of this kind")
        self.headers["Retry-After"] = "1"
