from typing import Annotated

from pydantic import StringConstraints

from swingby.adapters.interfaces import DevicePlatform
from swingby.core.schemas import ApiModel


class DeviceRequest(ApiModel):
    token: Annotated[str, StringConstraints(max_length=1024, pattern=r"^[!-~]+$")]
    platform: DevicePlatform
