from typing import Annotated
from uuid import UUID

import typer

from swingby.core.commands import run_with_session
from swingby.outbox import service

commands = typer.Typer(help="Inspect the pushes, mail and card vault calls that keep failing.")


@commands.command("list")
def list_tasks() -> None:
    """Print id, kind, attempt count, next attempt and last error of each failing task."""
    for task in run_with_session(service.list_failing_tasks):
        next_attempt = task.run_at.isoformat(timespec="seconds")
        typer.echo(f"{task.id}\t{task.kind}\t{task.attempt_count}\t{next_attempt}\t{task.last_error}")


@commands.command("retry")
def retry_tasks(task_id: Annotated[UUID | None, typer.Argument()] = None) -> None:
    """Retry the failing task TASK_ID now, or every failing task."""
    task_count = run_with_session(lambda session: service.retry_failing_tasks(session, task_id))
    typer.echo(f"Tasks scheduled for an immediate retry: {task_count}")
