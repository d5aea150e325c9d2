from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar
from uuid import UUID

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.approval import ApprovalStatus
from swingby.core.commands import run_with_session

RecordT = TypeVar("RecordT")


def create_approval_commands(
    help_text: str,
    fetch_records: Callable[[AsyncSession, ApprovalStatus | None], Awaitable[Sequence[RecordT]]],
    set_status: Callable[[AsyncSession, UUID, ApprovalStatus], Awaitable[RecordT]],
    format_record: Callable[[RecordT], str],
) -> typer.Typer:
    """Return the list, approve and suspend commands for one kind of record."""
    commands = typer.Typer(help=help_text)

    def change_status(record_id: UUID, status: ApprovalStatus) -> None:
        typer.echo(format_record(run_with_session(lambda session: set_status(session, record_id, status))))

    @commands.command("list", help="Print one line each, oldest first.")
    def list_records(status: ApprovalStatus | None = None) -> None:
        for record in run_with_session(lambda session: fetch_records(session, status)):
            typer.echo(format_record(record))

    @commands.command("approve", help="Set the status to approved.")
    def approve_record(record_id: UUID) -> None:
        change_status(record_id, ApprovalStatus.APPROVED)

    @commands.command("suspend", help="Set the status to suspended.")
    def suspend_record(record_id: UUID) -> None:
        change_status(record_id, ApprovalStatus.SUSPENDED)

    return commands
