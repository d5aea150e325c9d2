import zipfile
from io import BytesIO

import pytest

from swingby.core.errors import ApiError
from swingby.spreadsheets.errors import MalformedCsvError
from swingby.spreadsheets.reading import read_table
from tests.support.spreadsheets import build_workbook

TEXT = "name,price\nCrème brûlée,7.5\n"


def build_archive(entry_size):
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", bytes(entry_size))
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TEXT.encode(), id="utf_8"),
        pytest.param(TEXT.encode("utf-8-sig"), id="byte_order_mark"),
        pytest.param(TEXT.encode("cp1252"), id="windows_1252"),
        pytest.param(TEXT.replace(",", "\t").encode("utf-16"), id="utf_16_with_tabs"),
        pytest.param(
            TEXT.replace(",", " ; ").replace("\n", "\r\n\r\n").encode(), id="semicolons_and_empty_rows"
        ),
        pytest.param(build_workbook([["name", "price"], ["Crème brûlée", 7.500000000000001]]), id="xlsx"),
    ],
)
def test_read_table_gives_the_same_cells_for_each_file_form(content):
    assert [row.cells for row in read_table(content)] == [["name", "price"], ["Crème brûlée", "7.5"]]


@pytest.mark.parametrize("name", ["Gaë Bölö-Miçsädü", "借逼归浑", "−5", "★"])
def test_read_table_never_misreads_valid_utf_8(name):
    assert read_table(f"{name},****,,/IT\n".encode())[0].cells[0] == name


def test_read_table_keeps_decimal_commas_between_semicolons():
    assert read_table(b"Tea;3,50\nCoffee;4,00\n")[0].cells == ["Tea", "3,50"]


@pytest.mark.parametrize("content", [b"a\n\nb\n", build_workbook([["a"], [], ["b"]])], ids=["csv", "xlsx"])
def test_row_numbers_count_empty_rows(content):
    assert [row.number for row in read_table(content)] == [1, 3]


def test_unclosed_quote_is_reported_with_its_row_number():
    with pytest.raises(MalformedCsvError) as error:
        read_table(b'name,price\nTea,3\n"Coffee,4\nMilk,2\n')

    assert error.value.details == {"rowNumber": 3}


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        pytest.param(lambda: b"", "empty_file", id="empty"),
        pytest.param(lambda: bytes(range(256)) * 8, "unreadable_file", id="binary"),
        pytest.param(lambda: build_archive(10), "unreadable_file", id="other_archive"),
        pytest.param(lambda: build_archive(101 * 1024 * 1024), "payload_too_large", id="large_when_unpacked"),
        pytest.param(lambda: b"a\n" * 30_000, "too_many_rows", id="too_many_rows"),
    ],
)
def test_read_table_refuses_a_file_with_its_cause(build_content, expected_code):
    with pytest.raises(ApiError) as error:
        read_table(build_content())

    assert error.value.code == expected_code
