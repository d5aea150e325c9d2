from pydantic import Field

from swingby.accounts.schemas import UserResponse


class AccountResponse(UserResponse):
    currency: str = Field(description="The ISO 4217 code of every amount on this server.")
