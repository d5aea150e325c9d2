import asyncio
from datetime import timedelta

from dev.background_work import run_due_work
from swingby.core.errors import RateLimitedError
from swingby.rate_limits.models import RateLimitCounter
from swingby.rate_limits.service import RateLimit, enforce_rate_limit
from tests.support.table_rows import list_rows

LIMIT = RateLimit("test_requests", 1, timedelta(seconds=60))


async def count_request(runtime, subject="pat@example.com"):
    """Return the Retry-After value of a refused request, or None for an allowed one."""
    async with runtime.open_context() as context:
        try:
            await enforce_rate_limit(context, LIMIT, subject)
        except RateLimitedError as error:
            return error.headers["Retry-After"]
    return None


async def test_concurrent_requests_cannot_exceed_max_count(runtime):
    results = await asyncio.gather(*(count_request(runtime) for _ in range(6)))

    assert results.count(None) == 1


async def test_retry_after_is_rounded_up(runtime, clock):
    await count_request(runtime)
    clock.advance_time(timedelta(seconds=59.5))

    assert await count_request(runtime) == "1"


async def test_refused_request_does_not_extend_the_window(runtime, clock):
    await count_request(runtime)
    clock.advance_time(timedelta(seconds=59))
    await count_request(runtime)

    clock.advance_time(timedelta(seconds=1))

    assert [await count_request(runtime), await count_request(runtime)] == [None, "60"]


async def test_counter_does_not_store_its_subject(runtime):
    await count_request(runtime)

    [counter] = await list_rows(runtime, RateLimitCounter)
    assert "example.com" not in counter.model_dump_json()


async def test_cleanup_job_deletes_only_expired_counters(runtime, clock):
    await count_request(runtime, "expired")
    clock.advance_time(LIMIT.window)
    await count_request(runtime, "current")

    await run_due_work(runtime)

    [counter] = await list_rows(runtime, RateLimitCounter)
    assert counter.window_ends_at == clock.get_time() + LIMIT.window
