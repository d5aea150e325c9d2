"""The background work of a process: scheduled jobs, outbox workers and the NOTIFY listener."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from swingby.account_deletion.purge import purge_deleted_users
from swingby.accounts.sign_in import delete_expired_codes
from swingby.checkout.cleanup import delete_unpaid_orders, fail_timed_out_attempts
from swingby.core.context import Context, Runtime
from swingby.core.events import EVENT_CHANNEL
from swingby.core.pubsub import run_listener
from swingby.events.hub import EventHub
from swingby.fulfillment.acceptance_timeout import reject_unanswered_orders
from swingby.fulfillment.run_closing import send_due_runs
from swingby.invitations.delivery import SendInvitationTask, send_invitation
from swingby.menus.stock import restock_due_items
from swingby.notifications.mail import SendMailTask, send_mail
from swingby.notifications.push import SendPushTask, send_push
from swingby.outbox.service import OUTBOX_CHANNEL
from swingby.outbox.worker import OutboxWorker
from swingby.payments.attempts import ReleasePaymentTask, release_payment
from swingby.payments.card_deletion import (
    DeleteCardTokenTask,
    delete_card_token,
    purge_deleted_payment_methods,
)
from swingby.rate_limits.service import delete_expired_counters

Job = Callable[[Context], Awaitable[None]]

# A job queries for due rows and rechecks each under its lock, so every process may run it at once.
INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    send_due_runs: 1,
    reject_unanswered_orders: 5,
    fail_timed_out_attempts: 10,
    purge_deleted_users: 10,
    purge_deleted_payment_methods: 10,
    restock_due_items: 30,
    delete_unpaid_orders: 600,
    delete_expired_codes: 600,
    delete_expired_counters: 600,
}


def create_outbox_workers(runtime: Runtime) -> list[OutboxWorker[Any]]:
    return [
        OutboxWorker(runtime, SendPushTask, send_push),
        OutboxWorker(runtime, SendMailTask, send_mail),
        OutboxWorker(runtime, SendInvitationTask, send_invitation),
        OutboxWorker(runtime, ReleasePaymentTask, release_payment),
        OutboxWorker(runtime, DeleteCardTokenTask, delete_card_token),
    ]


async def run_job(runtime: Runtime, job: Job) -> None:
    async with runtime.open_context() as context:
        await job(context)


def _create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(run_job, "interval", (runtime, job), name=job.__name__, seconds=interval_seconds)
    return scheduler


@asynccontextmanager
async def run_background_work(runtime: Runtime, event_hub: EventHub) -> AsyncIterator[None]:
    workers_by_kind = {worker.kind: worker for worker in create_outbox_workers(runtime)}

    def signal_worker(kind: str) -> None:
        # During a rolling upgrade, a newer process can enqueue a kind that this one does not know.
        if kind in workers_by_kind:
            workers_by_kind[kind].signal_new_tasks()

    listener = run_listener(
        runtime.settings.database_url,
        {EVENT_CHANNEL: event_hub.dispatch_event, OUTBOX_CHANNEL: signal_worker},
        on_connect=event_hub.close_subscriptions,
    )
    tasks = [asyncio.create_task(worker.run_forever()) for worker in workers_by_kind.values()]
    tasks.append(asyncio.create_task(listener))
    scheduler = _create_scheduler(runtime)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
