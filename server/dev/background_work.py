from swingby.core.context import Runtime
from swingby.jobs import INTERVAL_SECONDS_BY_JOB, create_outbox_workers, run_job


async def run_due_work(runtime: Runtime) -> None:
    """Run every scheduled job once, then every due outbox task, without waiting for their timers."""
    for job in INTERVAL_SECONDS_BY_JOB:
        await run_job(runtime, job)
    for worker in create_outbox_workers(runtime):
        await worker.run_due_tasks()
