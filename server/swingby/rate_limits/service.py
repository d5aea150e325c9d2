"""Fixed-window rate limits, counted in the database so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete

from swingby.core.context import Context
from swingby.core.errors import RateLimitedError
from swingby.core.hashing import calculate_keyed_hash
from swingby.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def _hash_key(context: Context, limit: RateLimit, subject: object) -> str:
    return calculate_keyed_hash(context.settings.secret_key, f"rate_limit:{limit.name}:{subject}")


async def enforce_rate_limit(context: Context, limit: RateLimit, subject: object) -> None:
    """Count one request of subject, and raise RateLimitedError past limit.max_count.

    Call it before any other write: it commits, so that a request that later fails still counts.
    """
    now = context.now
    is_expired = col(RateLimitCounter.window_ends_at) <= now
    result = await context.session.exec(
        insert(RateLimitCounter)
        .values(
            key_hash=_hash_key(context, limit, subject), request_count=1, window_ends_at=now + limit.window
        )
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "window_ends_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.window_ends_at
                ),
            },
        )
        .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.window_ends_at))
    )
    request_count, window_ends_at = result.one()
    await context.session.commit()
    if request_count > limit.max_count:
        raise RateLimitedError(limit.name, limit.max_count, math.ceil((window_ends_at - now).total_seconds()))


async def reset_rate_limit(context: Context, limit: RateLimit, subject: object) -> None:
    key_hash = _hash_key(context, limit, subject)
    await context.session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key_hash) == key_hash))


async def delete_expired_counters(context: Context) -> None:
    await context.session.exec(
        delete(RateLimitCounter).where(col(RateLimitCounter.window_ends_at) <= context.now)
    )
    await context.session.commit()
