from datetime import UTC, datetime


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)
