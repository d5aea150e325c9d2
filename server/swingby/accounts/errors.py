from swingby.accounts.models import User, UserRole
from swingby.core.errors import ConflictError, UnauthenticatedError


class InvalidCodeError(UnauthenticatedError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or already used")


class SessionEndedError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("the session of the bearer token has ended")


class RoleConflictError(ConflictError):
    code = "role_conflict"

    def __init__(self, user: User, requested_role: UserRole) -> None:
        super().__init__(
            f"user {user.id} has role={user.role} and cannot also have role={requested_role}",
            {"role": user.role},
        )


class AccountDeletionPendingError(ConflictError):
    code = "account_deletion_pending"

    def __init__(self, user: User) -> None:
        super().__init__(
            f"user {user.id} is being deleted: deletion_requested_at={user.deletion_requested_at}"
        )
