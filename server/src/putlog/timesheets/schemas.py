import datetime
from typing import Self

from pydantic import Field, model_validator

from putlog.records.schemas import RecordRead, RecordWrite
from putlog.schemas import ApiModel, RecordId, TimeOfDay

# This many entries, with ids of the greatest length, fit the 1 MB body limit.
MAX_ENTRY_COUNT = 4000


class TimesheetEntry(ApiModel):
    """Local times. `start` is on the timesheet's date; an earlier `end` is on the next day."""

    user_id: RecordId
    start: TimeOfDay
    end: TimeOfDay
    supervisor_id: RecordId | None

    @model_validator(mode="after")
    def check_times_differ(self) -> Self:
        if self.start == self.end:
            raise ValueError(f"start and end are both {self.start}")
        return self


class TimesheetFields(ApiModel):
    date: datetime.date
    company_id: RecordId
    shift_id: RecordId
    entries: list[TimesheetEntry] = Field(max_length=MAX_ENTRY_COUNT)


class TimesheetWrite(TimesheetFields, RecordWrite):
    pass


class TimesheetRead(TimesheetFields, RecordRead):
    pass
