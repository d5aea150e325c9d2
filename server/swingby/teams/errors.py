from swingby.core.errors import ApiError


class InvalidInviteCodeError(ApiError):
    status_code = 404
    code = "invalid_invite_code"

    def __init__(self) -> None:
        super().__init__("no team has this inviteCode")
