import asyncio
from contextlib import asynccontextmanager

from swingby.application import create_app
from tests.support.servers import serve_app, wait_for_result


@asynccontextmanager
async def run_live_instance(runtime):
    """Yield the host:port of a second app instance on runtime's database, with background work running."""
    app = create_app(runtime.settings, runtime.adapters)
    is_listening = asyncio.Event()
    close_subscriptions = app.state.event_hub.close_subscriptions

    def close_and_signal_listening():
        close_subscriptions()
        is_listening.set()

    # The listener calls this method once it has run LISTEN.
    app.state.event_hub.close_subscriptions = close_and_signal_listening
    async with serve_app(app) as address:
        await wait_for_result(is_listening.wait())
        yield address
