import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from swingby.accounts.authentication import TokenClaims, encode_token
from swingby.accounts.errors import InvalidCodeError
from swingby.accounts.models import AuthSession, SignInCode, User
from swingby.accounts.schemas import SignInRequest, SignInResponse, UserResponse
from swingby.accounts.service import lock_acting_user
from swingby.adapters.interfaces import MailMessage
from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.core.hashing import calculate_keyed_hash
from swingby.rate_limits.service import RateLimit, enforce_rate_limit, reset_rate_limit

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5

CODES_PER_ADDRESS = RateLimit("sign_in_codes_per_address", 5, timedelta(minutes=15))
ATTEMPTS_PER_ADDRESS = RateLimit("sign_in_attempts_per_address", 20, timedelta(hours=6))
# High enough for an office of 500 people behind one IP address.
CODES_PER_IP = RateLimit("sign_in_codes_per_ip", 1500, timedelta(hours=1))
ATTEMPTS_PER_IP = RateLimit("sign_in_attempts_per_ip", 3000, timedelta(hours=1))


def _hash_code(context: Context, email: str, code: str) -> str:
    return calculate_keyed_hash(context.settings.secret_key, f"sign_in_code:{email}:{code}")


async def send_sign_in_code(context: Context, email: str, client_ip: str) -> None:
    await enforce_rate_limit(context, CODES_PER_IP, client_ip)
    await enforce_rate_limit(context, CODES_PER_ADDRESS, email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    text = (
        f"Your Swingby code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this e-mail.\n"
    )
    # The mail goes first, so that a failed resend leaves the previous code valid.
    await context.adapters.mailer.send_mail(MailMessage(email, f"{code} is your Swingby code", text))

    values = {
        "code_hash": _hash_code(context, email, code),
        "failed_attempt_count": 0,
        "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await context.session.exec(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    await context.session.commit()


async def sign_in(context: Context, request: SignInRequest, client_ip: str) -> SignInResponse:
    await enforce_rate_limit(context, ATTEMPTS_PER_IP, client_ip)
    await enforce_rate_limit(context, ATTEMPTS_PER_ADDRESS, request.email)

    if not await _consume_code(context, request):
        await context.session.commit()
        raise InvalidCodeError

    await reset_rate_limit(context, CODES_PER_ADDRESS, request.email)
    await reset_rate_limit(context, ATTEMPTS_PER_ADDRESS, request.email)
    user = await get_or_create_user(context, request.email)
    await lock_acting_user(context.session, user)
    auth_session = AuthSession(user_id=user.id, created_at=context.now)
    context.session.add(auth_session)
    await context.session.commit()
    token = encode_token(context.settings.secret_key, auth_session)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


async def _consume_code(context: Context, request: SignInRequest) -> bool:
    """Delete the stored code if request.code matches it; otherwise count a failed attempt."""
    stored_code = await context.session.get(SignInCode, request.email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= context.now
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        return False
    if not secrets.compare_digest(stored_code.code_hash, _hash_code(context, request.email, request.code)):
        stored_code.failed_attempt_count += 1
        return False
    await context.session.delete(stored_code)
    return True


async def get_or_create_user(context: Context, email: str) -> User:
    user = (await context.session.exec(select(User).where(User.email == email))).first()
    if user is None:
        user = User(email=email, created_at=context.now)
        context.session.add(user)
        await context.session.flush()
    return user


async def sign_out(context: Context, claims: TokenClaims) -> None:
    await context.session.exec(delete(AuthSession).where(col(AuthSession.id) == claims.auth_session_id))
    publish_event(context.session, EventType.SESSION_ENDED, claims.auth_session_id, [claims.user_id])
    await context.session.commit()


async def delete_expired_codes(context: Context) -> None:
    await context.session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= context.now))
    await context.session.commit()
