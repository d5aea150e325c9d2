from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, text

from swingby.core.tables import Table, build_enum_type
from swingby.runs.schemas import RunCancellationCause, RunState

# A literal, because the planner cannot match a bound parameter to a partial index.
IS_OPEN = text(f"runs.state = '{RunState.OPEN}'")


class Run(Table, table=True):
    __tablename__ = "runs"
    __table_args__ = (
        Index(None, "team_id", "created_at"),
        Index(None, "cutoff_at", postgresql_where=IS_OPEN),
        Index(None, "restaurant_id", "state"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    team_id: UUID | None = Field(foreign_key="teams.id", ondelete="SET NULL")
    runner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    restaurant_id: UUID = Field(foreign_key="restaurants.id")
    state: RunState = Field(default=RunState.OPEN, sa_type=build_enum_type(RunState))
    # Each order of the run has the same code.
    pickup_code: str
    drop_off_note: str
    cancellation_cause: RunCancellationCause | None = Field(
        default=None, sa_type=build_enum_type(RunCancellationCause)
    )
    # The runner's order, if it left the run to continue as an ordinary order.
    detached_order_id: UUID | None = None
    awarded_points: int | None = None
    created_at: datetime
    cutoff_at: datetime
    sent_at: datetime | None = None
    ready_at: datetime | None = None
    collected_at: datetime | None = None


class RunParticipant(Table, table=True):
    __tablename__ = "run_participants"

    run_id: UUID = Field(foreign_key="runs.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    joined_at: datetime
