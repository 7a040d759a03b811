import re
from contextlib import suppress
from datetime import date, datetime
from enum import StrEnum


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"


TIME_SUFFIX = re.compile(
    r"[T ,]+\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m)?(Z|[+-]\d\d:?\d\d)?$", re.I
)
WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+", re.I)
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b", re.I)
MONTH_NAME = re.compile(r"([a-z]{3})[a-z]*", re.I)

UNAMBIGUOUS_PATTERNS = ("%Y %m %d", "%d %b %Y", "%b %d %Y", "%d %b %y", "%b %d %y", "%Y %b %d")
ORDERED_PATTERNS = {
    DateOrder.DAY_FIRST: ("%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: ("%m %d %Y", "%m %d %y"),
}


def parse_date(text: str, order: DateOrder | None = None) -> date:
    """Parse the usual spellings. Without `order`, refuse a date that reads both ways."""
    words = ORDINAL_SUFFIX.sub("", WEEKDAY_PREFIX.sub("", TIME_SUFFIX.sub("", text)))
    words = re.sub(r"^(\d{4})(\d\d)(\d\d)$", r"\1 \2 \3", words)
    words = re.sub(r"\W+", " ", MONTH_NAME.sub(r"\1", words)).strip()
    patterns = list(UNAMBIGUOUS_PATTERNS)
    for candidate_order in [order] if order else DateOrder:
        patterns.extend(ORDERED_PATTERNS[candidate_order])

    readings = set()
    for pattern in patterns:
        with suppress(ValueError):
            readings.add(datetime.strptime(f"{words} +0000", f"{pattern} %z").date())
    if len(readings) > 1:
        alternatives = " or ".join(f"{reading:%d %B %Y}" for reading in sorted(readings))
        raise ValueError(f"could be {alternatives}; pass --date-order dmy or mdy")
    if not readings:
        raise ValueError("is not a date such as 2027-04-03 or 3 April 2027")
    return readings.pop()
