from uuid import UUID

from swingby.core.errors import ApiError, ForbiddenError


class InvalidInviteCodeError(ApiError):
    status_code = 404
    code = "invalid_invite_code"

    def __init__(self) -> None:
        super().__init__("no team has this inviteCode")


class TeamOwnerRequiredError(ForbiddenError):
    code = "owner_required"

    def __init__(self, team_id: UUID) -> None:
        super().__init__(f"this operation requires the owner of team {team_id}")
