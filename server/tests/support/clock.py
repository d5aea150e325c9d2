from datetime import UTC, datetime
from zoneinfo import ZoneInfo

NEW_YORK = ZoneInfo("America/New_York")


def parse_local_time(text):
    """Parse, for example, "2027-01-13 12:30" as a time in New York."""
    return datetime.fromisoformat(text).replace(tzinfo=NEW_YORK)


def format_api_time(time):
    return time.astimezone(UTC).isoformat().replace("+00:00", "Z")


class FrozenClock:
    def __init__(self, now):
        self.set_time(now)

    def get_time(self):
        return self._now

    def set_time(self, now):
        self._now = now.astimezone(UTC)

    def advance_time(self, duration):
        self._now += duration
