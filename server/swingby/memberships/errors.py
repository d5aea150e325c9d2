from uuid import UUID

from swingby.core.errors import ConflictError, ValidationFailedError

MAX_REPORTED_ADDRESSES = 20


class AlreadyInCompanyError(ConflictError):
    code = "already_in_company"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user {user_id} already belongs to a company")


class LastAdminError(ConflictError):
    code = "last_admin"

    def __init__(self, company_id: UUID) -> None:
        super().__init__(f"company {company_id} would have members but no admin")


class AlreadyStaffError(ConflictError):
    code = "already_staff"

    def __init__(self, restaurant_id: UUID) -> None:
        super().__init__(f"email already belongs to a staff member of restaurant {restaurant_id}")


class LastOwnerError(ConflictError):
    code = "last_owner"

    def __init__(self, restaurant_id: UUID) -> None:
        super().__init__(f"restaurant {restaurant_id} would have no owner")


class RestaurantNotDraftError(ConflictError):
    code = "restaurant_not_draft"

    def __init__(self, restaurant_id: UUID) -> None:
        super().__init__(f"restaurant {restaurant_id} has been submitted and cannot be deleted")


class InvalidEmailsError(ValidationFailedError):
    def __init__(self, invalid_indexes: list[int]) -> None:
        reported_indexes = invalid_indexes[:MAX_REPORTED_ADDRESSES]
        super().__init__(
            f"emails has invalid addresses at indexes {reported_indexes}",
            {"invalidIndexes": reported_indexes},
        )


class NoEmailColumnError(ValidationFailedError):
    code = "no_email_column"

    def __init__(self) -> None:
        super().__init__("no column of the file holds the people's own e-mail addresses")


class AmbiguousEmailColumnError(ValidationFailedError):
    code = "ambiguous_email_column"

    def __init__(self, column_names: list[str]) -> None:
        super().__init__(
            f"several columns could hold the addresses to invite: {column_names}", {"columns": column_names}
        )
