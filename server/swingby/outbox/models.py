from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index

from swingby.core.tables import Table


class OutboxTask(Table, table=True):
    """Work outside the database, written in the transaction that causes it and deleted once done."""

    __tablename__ = "outbox_tasks"
    __table_args__ = (Index(None, "kind", "run_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: str
    payload: dict[str, Any] = Field(sa_type=JSONB)
    # Claiming a task moves run_at to the end of its lease.
    run_at: datetime
    attempt_count: int = 0
    last_error: str | None = None
    created_at: datetime
