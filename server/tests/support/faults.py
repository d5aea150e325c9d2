"""Makes a method of a fake adapter block or fail, to produce races and unknown outcomes on demand."""

import asyncio
from dataclasses import dataclass, field


@dataclass
class BlockedCall:
    has_started: asyncio.Event = field(default_factory=asyncio.Event)
    may_return: asyncio.Event = field(default_factory=asyncio.Event)


def block_next_call(adapter, method_name):
    """Let the next call take effect, then hold its return until may_return is set."""
    original_method = getattr(adapter, method_name)
    blocked_call = BlockedCall()

    async def call_and_block(*args, **kwargs):
        setattr(adapter, method_name, original_method)
        try:
            return await original_method(*args, **kwargs)
        finally:
            blocked_call.has_started.set()
            await blocked_call.may_return.wait()

    setattr(adapter, method_name, call_and_block)
    return blocked_call


def fail_next_call(adapter, method_name, error, *, takes_effect=False):
    """Raise error from the next call; with takes_effect, as if only the response had been lost."""
    original_method = getattr(adapter, method_name)

    async def raise_error(*args, **kwargs):
        setattr(adapter, method_name, original_method)
        if takes_effect:
            await original_method(*args, **kwargs)
        raise error

    setattr(adapter, method_name, raise_error)
