"""The base model and the scalar types of every request and response."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in text.
WITHOUT_NUL = r"^[^\x00]*$"
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


def format_timestamp(value: datetime) -> str:
    """Return the format of JavaScript's toISOString, so that timestamps sort as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def check_timestamp_range(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return value


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(check_timestamp_range),
    PlainSerializer(format_timestamp, when_used="json"),
]
RecordId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Revision = Annotated[int, Field(ge=0, le=2**53)]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200, pattern=WITHOUT_NUL),
]
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=5000, pattern=WITHOUT_NUL)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
MediaKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f-]{36}\.(jpg|png|pdf|sig)$")]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
