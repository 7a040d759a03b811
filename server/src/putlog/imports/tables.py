"""Reads a CSV or XLSX file, and finds the table in it by its header row."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import Any
from zipfile import BadZipFile

import openpyxl

from putlog.errors import CommandError
from putlog.imports.columns import Column, normalize_label

MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 100_000
# The header may follow a title and notes, within this many rows.
MAX_HEADER_ROW = 30
TOTAL_LABELS = {"total", "totals", "subtotal", "grandtotal"}
DELIMITERS = ",;\t"
# Appended as a last line. It ends up inside a cell only if a quote is left open.
END_MARKER = "\N{SYMBOL FOR END OF TEXT}"

Cells = list[str]


@dataclass(frozen=True)
class Table:
    header: Cells
    index_by_column: dict[Column, int]
    # Each non-empty row below the header, with its row number in the file.
    rows: list[tuple[int, Cells]]


def clean_cell(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).replace("\u200b", "").split())


def read_csv_rows(reader: Iterator[Cells]) -> Iterator[Cells]:
    """Refuse an unclosed quote, which would otherwise swallow the rest of the file."""
    for row_number, cells in enumerate(reader, start=1):
        if cells and cells[-1].endswith(END_MARKER):
            if cells != [END_MARKER]:
                raise csv.Error(f"row {row_number} opens a quote that is never closed")
            return
        yield cells


def read_csv_candidates(path: Path, encoding: str) -> Iterator[Iterable[Cells]]:
    """Yield the file's rows once for each delimiter."""
    try:
        text = path.read_bytes().decode(encoding)
    except LookupError as error:
        raise CommandError(f"--encoding {encoding!r} is not a known encoding") from error
    except UnicodeDecodeError as error:
        lines = error.object[: error.start].split(b"\n")
        column_number = len(re.split(rb"[,;\t]", lines[-1]))
        raise CommandError(
            f"row {len(lines)}, column {column_number}: the text is not {error.encoding.upper()}. "
            "Save the file as CSV UTF-8, or pass --encoding, such as cp1252 or utf-16."
        ) from error
    for delimiter in DELIMITERS:
        source = io.StringIO(f"{text}\n{END_MARKER}", newline="")
        yield read_csv_rows(csv.reader(source, delimiter=delimiter, skipinitialspace=True))


def format_xlsx_cell(cell: Any) -> str:
    if cell.value is None:
        return ""
    # A format such as 00000 is how a spreadsheet shows an employee number's leading zeros.
    if type(cell.value) is int and re.fullmatch("0+", cell.number_format):
        return str(cell.value).zfill(len(cell.number_format))
    return str(cell.value)


def read_xlsx_candidates(path: Path) -> Iterator[Iterable[Cells]]:
    """Yield the rows of each visible sheet."""
    try:
        content = io.BytesIO(path.read_bytes())
        workbook = openpyxl.load_workbook(content, read_only=True, data_only=True)
    except (BadZipFile, KeyError) as error:
        raise CommandError(f"{path} is not an XLSX workbook, or has a password") from error
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            yield ([format_xlsx_cell(cell) for cell in row] for row in sheet.iter_rows())


def match_header(cells: Cells, columns: Sequence[Column]) -> dict[Column, list[int]]:
    """Return the indexes of each column's best label. Earlier labels are better."""
    labels = [normalize_label(cell) for cell in cells]
    matches = {}
    for column in columns:
        label = next((item for item in map(normalize_label, column.labels) if item in labels), None)
        if label:
            matches[column] = [index for index, other in enumerate(labels) if other == label]
    return matches


def is_data_row(cells: Cells, header: Cells) -> bool:
    """Leave out empty rows, a header that repeats on each page, and totals."""
    first_cell = next((cell for cell in cells if cell.strip()), None)
    if first_cell is None or cells == header:
        return False
    return normalize_label(first_cell) not in TOTAL_LABELS


def build_table(
    header: Cells, rows: Iterator[tuple[int, Cells]], columns: Sequence[Column]
) -> Table:
    matches = match_header(header, columns)
    for column, indexes in matches.items():
        if len(indexes) > 1:
            raise CommandError(f"the header has {len(indexes)} columns named {column.labels[0]!r}")
    filled_rows = (row for row in rows if is_data_row(row[1], header))
    data_rows = list(islice(filled_rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise CommandError(f"the file has more than {MAX_ROW_COUNT:,} rows; split it")
    return Table(
        header,
        {column: indexes[0] for column, indexes in matches.items()},
        [(number, [clean_cell(cell) for cell in cells]) for number, cells in data_rows],
    )


def read_table(path: Path, columns: Sequence[Column], encoding: str) -> Table:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise CommandError(f"{path} is larger than {MAX_FILE_BYTES // 1024**2} MB; split it")
    if path.suffix.lower() in (".xls", ".ods", ".numbers"):
        raise CommandError(f"{path.suffix} files cannot be read; save it as XLSX or CSV")
    is_xlsx = path.suffix.lower() in (".xlsx", ".xlsm")
    candidates = read_xlsx_candidates(path) if is_xlsx else read_csv_candidates(path, encoding)

    required_columns = [column for column in columns if column.is_required]
    fewest_missing = required_columns
    try:
        for candidate in candidates:
            rows = enumerate(candidate, start=1)
            for _, cells in islice(rows, MAX_HEADER_ROW):
                matches = match_header(cells, columns)
                missing = [column for column in required_columns if column not in matches]
                if not missing:
                    return build_table(cells, rows, columns)
                fewest_missing = min(fewest_missing, missing, key=len)
    except csv.Error as error:
        raise CommandError(f"{path} is not valid CSV: {error}") from error
    names = ", ".join(repr(column.labels[0]) for column in fewest_missing)
    raise CommandError(f"no header in the first {MAX_HEADER_ROW} rows has the columns {names}")
