import subprocess
import sys

import pytest

from dev.databases import prepare_database
from dev.settings import SERVER_DIRECTORY
from tests.support.servers import reserve_closed_port


def test_unreachable_database_gives_one_line_with_the_address_and_the_setting(monkeypatch):
    with reserve_closed_port() as address:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://app:private@{address}/swingby")

        result = subprocess.run(
            [sys.executable, "-m", "dev.main"], cwd=SERVER_DIRECTORY, capture_output=True, text=True
        )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert f"postgresql://app:***@{address}/swingby" in line
    assert "DATABASE_URL" in line


def test_database_url_without_a_database_name_is_refused():
    with reserve_closed_port() as address, pytest.raises(SystemExit, match="must end in a database name"):
        prepare_database(f"postgresql://{address}")
