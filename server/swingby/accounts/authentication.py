from dataclasses import dataclass
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import bindparam, select

from swingby.accounts.errors import SessionEndedError
from swingby.accounts.models import AuthSession, User
from swingby.core.context import Context, RequestContext
from swingby.core.errors import UnauthenticatedError
from swingby.core.rows import fetch_rows

TOKEN_ALGORITHM = "HS256"

_SELECT_SESSION = select(1).where(AuthSession.id == bindparam("auth_session_id"))
_SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID


@cache
def _load_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def encode_token(secret_key: str, auth_session: AuthSession) -> str:
    claims = {"sub": auth_session.user_id.hex, "sid": auth_session.id.hex}
    return jwt.encode(claims, _load_key(secret_key), TOKEN_ALGORITHM, headers={"typ": None})


def decode_token(secret_key: str, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, _load_key(secret_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("bearer token is malformed or has an invalid signature") from None
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]))


async def get_session_user(context: Context, claims: TokenClaims) -> User:
    result = await context.session.exec(
        _SELECT_SESSION_USER, params={"auth_session_id": claims.auth_session_id}
    )
    user = result.first()
    if user is None:
        raise SessionEndedError
    return user


async def require_session(context: Context, claims: TokenClaims) -> None:
    if not await fetch_rows(context.session, _SELECT_SESSION, {"auth_session_id": claims.auth_session_id}):
        raise SessionEndedError


def _decode_credentials(context: Context, credentials: HTTPAuthorizationCredentials | None) -> TokenClaims:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return decode_token(context.settings.secret_key, credentials.credentials)


async def get_current_user(context: RequestContext, credentials: BearerCredentials) -> User:
    return await get_session_user(context, _decode_credentials(context, credentials))


async def get_current_claims(context: RequestContext, credentials: BearerCredentials) -> TokenClaims:
    """Authenticate without loading the user, for routes that need only their id."""
    claims = _decode_credentials(context, credentials)
    await require_session(context, claims)
    return claims


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentClaims = Annotated[TokenClaims, Depends(get_current_claims)]
