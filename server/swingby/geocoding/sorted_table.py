"""The bundled data files: sorted tab-separated lines, searched without being parsed."""

import gzip
from bisect import bisect_left
from functools import cached_property
from pathlib import Path

from swingby.geocoding.search_keys import KeyRange

DATA_DIRECTORY = Path(__file__).parent / "data"
# Bounds the parsing and ranking work of one lookup to about 600 rows.
MAX_RANGE_BYTES = 32_000


class SortedTable:
    """Held as one bytes object, a fraction of the size of parsed rows. The first column is the key."""

    def __init__(self, name: str) -> None:
        self.path = DATA_DIRECTORY / f"{name}.tsv.gz"

    @cached_property
    def _content(self) -> bytes:
        return gzip.decompress(self.path.read_bytes())

    def find_rows(self, key: str) -> list[list[str]]:
        return self._parse_rows(self._find_offset(f"{key}\t"), self._find_offset(f"{key}\n"))

    def find_rows_in_range(self, key_range: KeyRange) -> list[list[str]]:
        """Return the rows in key_range, or only those of its first key if it exceeds MAX_RANGE_BYTES."""
        start_offset, end_offset = self._find_offset(key_range.start), self._find_offset(key_range.end)
        if end_offset - start_offset > MAX_RANGE_BYTES:
            return self.find_rows(key_range.start)
        return self._parse_rows(start_offset, end_offset)

    def _find_offset(self, text: str) -> int:
        """Return the offset of the first line that does not sort before text."""
        return bisect_left(range(len(self._content)), text.encode(), key=self._get_line_at)

    def _get_line_at(self, offset: int) -> bytes:
        return self._content[self._content.rfind(b"\n", 0, offset) + 1 : self._content.find(b"\n", offset)]

    def _parse_rows(self, start_offset: int, end_offset: int) -> list[list[str]]:
        return [line.split("\t") for line in self._content[start_offset:end_offset].decode().splitlines()]


# Columns: key, name, region id, lat, lng, population. Large towns have their own table, so that a
# prefix that is too common among the small ones ("san") still finds them.
LARGE_TOWNS = SortedTable("large_towns")
SMALL_TOWNS = SortedTable("small_towns")
# Columns: region id, region label, country label, then each key that may follow a town's name.
REGIONS = SortedTable("regions")
# Columns: postcode, town name, region id, lat, lng.
POSTCODES = SortedTable("us_postcodes")
