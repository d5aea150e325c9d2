from typing import Annotated

from fastapi import Depends, Request


async def get_client_ip(request: Request) -> str:
    # Behind a proxy, uvicorn sets request.client from X-Forwarded-For (--forwarded-allow-ips).
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]
