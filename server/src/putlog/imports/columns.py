"""A file's columns, and the parsers that turn a cell's text into a value or raise ValueError."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter, ValidationError

from putlog.imports.dates import DateOrder, parse_date
from putlog.schemas import LongText, ShortText

Parser = Callable[[str], Any]

BOOLEANS = dict.fromkeys(("yes", "y", "true", "1", "x"), True) | dict.fromkeys(
    ("no", "n", "false", "0"), False
)


def normalize_label(text: str) -> str:
    """Drop case, spacing and punctuation: "Employee No." and "employee_no" are the same."""
    return re.sub(r"[\W_]", "", text).casefold()


@dataclass(frozen=True)
class Column:
    """`labels` are the accepted headers; messages use the first. `field` is the value's name."""

    field: str
    labels: tuple[str, ...]
    parse: Parser
    is_required: bool = False

    def parse_cell(self, text: str, date_order: DateOrder | None) -> Any:
        return parse_date(text, date_order) if self.parse is parse_date else self.parse(text)


def create_text_parser(annotation: Any) -> Parser:
    """Return a parser with the limits of one of the API's string types."""
    adapter = TypeAdapter[str](annotation)

    def validate_text(text: str) -> str:
        try:
            return adapter.validate_python(text)
        except ValidationError as error:
            raise ValueError(f"is not accepted: {error.errors()[0]['msg']}") from error

    return validate_text


def create_choice_parser(*choices: str, **synonyms: str) -> Parser:
    values = {normalize_label(choice): choice for choice in choices} | synonyms

    def parse_choice(text: str) -> str:
        if normalize_label(text) not in values:
            raise ValueError(f"is not one of {', '.join(choices)}")
        return values[normalize_label(text)]

    return parse_choice


def parse_boolean(text: str) -> bool:
    if text.casefold() not in BOOLEANS:
        raise ValueError("is not yes or no")
    return BOOLEANS[text.casefold()]


def parse_decimal(text: str) -> float:
    """Accept a decimal point or comma. No decimal column is large enough to group thousands."""
    number = text.replace("\N{MINUS SIGN}", "-").replace(",", ".").removesuffix("°")
    if not re.fullmatch(r"[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d{1,2})?", number):
        raise ValueError("is not a number")
    return float(number)


def parse_metres(text: str) -> float:
    metres = parse_decimal(text.removesuffix("m").strip())
    if not 0 < metres <= 500:
        raise ValueError("is not a length above 0 and up to 500 metres")
    return metres


def parse_quantity(text: str) -> int:
    if re.fullmatch(r"[1-9]\d?[.,]000", text):
        raise ValueError("could be thousands or a decimal; write it without a separator")
    if re.fullmatch(r"[1-9]\d?[,.' \N{RIGHT SINGLE QUOTATION MARK}]\d{3}([.,]00?)?", text):
        return int(re.sub(r"[.,]00?$|\D", "", text))
    quantity = parse_decimal(text)
    if not quantity.is_integer() or not 0 <= quantity <= 99_999:
        raise ValueError("is not a whole number from 0 to 99,999")
    return int(quantity)


def parse_identifier(text: str) -> str:
    """Keep leading zeros, and refuse what a spreadsheet has rounded to scientific notation."""
    if re.fullmatch(r"\d[.,]\d+E\+\d+", text, re.IGNORECASE):
        raise ValueError("has lost digits to scientific notation; format the column as text")
    if not re.fullmatch(r"[ -~]{1,100}", text):
        raise ValueError("must be at most 100 plain letters, digits and punctuation marks")
    return re.sub(r"^(\d+)[.,]00?$", r"\1", text)


def parse_work_pack_id(text: str) -> str:
    match = re.fullmatch(r"(?:WP\W*)?0*([1-9]\d{0,4})(?:[.,]00?)?", text, re.IGNORECASE)
    if match is None:
        raise ValueError("is not a work pack number from 1 to 99999, such as 62 or WP-00062")
    return f"WP-{int(match[1]):05d}"


def parse_email(text: str) -> str:
    if len(text) > 200 or not re.fullmatch(r"[^@\s,;<>]+@[^@\s,;<>]+\.\w+", text):
        raise ValueError("is not an email address")
    return text.lower()


parse_text = create_text_parser(ShortText)
parse_long_text = create_text_parser(LongText)
