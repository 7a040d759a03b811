"""Parses and checks every row of a table, and reports all errors together."""

from collections.abc import Hashable

from putlog.errors import CommandError
from putlog.imports.dates import DateOrder
from putlog.imports.importer import CellError, Importer, Values
from putlog.imports.tables import Cells, Table

SPREADSHEET_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}
MAX_QUOTED_LENGTH = 60


def get_texts(table: Table, cells: Cells) -> dict[str, str]:
    return {
        column.field: cells[index] if index < len(cells) else ""
        for column, index in table.index_by_column.items()
    }


def parse_row(
    table: Table, texts: dict[str, str], date_order: DateOrder | None
) -> tuple[Values, list[CellError]]:
    values: Values = {}
    errors = []
    for column in table.index_by_column:
        text = texts[column.field]
        try:
            if text in SPREADSHEET_ERRORS:
                raise ValueError("is a spreadsheet error")
            if text:
                values[column.field] = column.parse_cell(text, date_order)
            elif column.is_required:
                raise ValueError("is empty, and a value is required")
        except ValueError as error:
            errors.append(CellError(column.field, str(error)))
    return values, errors


def validate_table(importer: Importer, table: Table, date_order: DateOrder | None) -> list[Values]:
    """Return the records to store, or raise CommandError with a line for each error."""
    labels = {column.field: column.labels[0] for column in importer.columns}
    row_numbers_by_key: dict[Hashable, int] = {}
    rows, messages = [], []
    for row_number, cells in table.rows:
        if any(cells[len(table.header) :]):
            messages.append(
                f"row {row_number}: it has more cells than the header; quote its commas"
            )
            continue
        texts = get_texts(table, cells)
        values, errors = parse_row(table, texts, date_order)
        if not errors:
            try:
                values = importer.resolve_row(values)
                first_number = row_numbers_by_key.setdefault(
                    importer.get_row_key(values), row_number
                )
                if first_number != row_number:
                    raise CellError(importer.key_fields[0], f"repeats row {first_number}")
                rows.append(values)
            except CellError as error:
                errors.append(error)
        for cell_error in errors:
            text = texts.get(cell_error.field_name, "")[:MAX_QUOTED_LENGTH]
            label = labels[cell_error.field_name]
            messages.append(f"row {row_number}, column {label!r}: {text!r} {cell_error}")

    if messages:
        raise CommandError(
            "\n".join([*messages, f"Errors: {len(messages)}. Nothing was imported."])
        )
    if not rows:
        raise CommandError("the file has a header but no rows")
    return importer.merge_rows(rows)
