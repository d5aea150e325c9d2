from datetime import datetime

from sqlmodel import Field

from swingby.core.tables import Table


class RateLimitCounter(Table, table=True):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, because a subject can be an e-mail address or an IP address.
    key_hash: str = Field(primary_key=True)
    request_count: int
    window_ends_at: datetime = Field(index=True)
