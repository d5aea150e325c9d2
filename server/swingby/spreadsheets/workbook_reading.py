import zipfile
from collections.abc import Iterator, Sequence
from io import BytesIO

from swingby.core.body_limit import MEGABYTE
from swingby.core.errors import PayloadTooLargeError
from swingby.spreadsheets.errors import UnreadableFileError

MAX_UNPACKED_MEGABYTES = 100


def read_workbook_records(content: bytes, max_column_count: int) -> Iterator[Sequence[str]]:
    # Imported on first use, because it adds about 10 MiB to a process.
    import openpyxl

    try:
        with zipfile.ZipFile(BytesIO(content)) as archive:
            unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_MEGABYTES * MEGABYTE:
            raise PayloadTooLargeError(f"workbook exceeds the limit of {MAX_UNPACKED_MEGABYTES} MB unpacked")

        workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
        sheet = workbook.active or workbook.worksheets[0]
        # Some programs write a wrong sheet size, which would cut rows off.
        sheet.reset_dimensions()
        for values in sheet.iter_rows(values_only=True):
            yield [_format_value(value) for value in values[:max_column_count]]
    except PayloadTooLargeError:
        raise
    # openpyxl raises many unrelated exception types for a damaged or foreign archive.
    except Exception as error:
        raise UnreadableFileError(f"file is not a readable XLSX workbook: {type(error).__name__}") from None


def _format_value(value: object) -> str:
    if value is None:
        return ""
    # 15 digits are what a spreadsheet shows; more would expose binary rounding, as in 19.990000000000002.
    return f"{value:.15g}" if isinstance(value, float) else str(value)
