"""Who may add to a progress report, and the values that the server derives from it."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from putlog.errors import RuleError
from putlog.people.permissions import Permission
from putlog.progress_reports.models import ProgressReport
from putlog.progress_reports.schemas import ProgressReportWrite
from putlog.records.entity import ColumnValues, WriteContext
from putlog.schemas import format_timestamp

SECTION_COLUMNS = {
    "work": ("work_done",),
    "crew": ("user_ids", "start_time", "end_time"),
    "materials": ("materials",),
    "delays": ("delays", "delay_minutes"),
    "photos": ("photo_keys",),
}


def authorize_edit(context: WriteContext, report: ProgressReport) -> None:
    """Admit the creator, the field-copy author and work pack managers, until it is filed."""
    if report.status == "filed":
        raise RuleError("record_immutable", f"progress report {report.id} is filed")
    if context.member.user_id not in (report.created_by, report.field_copy_author_id):
        context.member.require_permission(Permission.WORK_PACKS_WRITE)


def build_sections(
    values: ColumnValues, existing: ProgressReport | None, saved_at: datetime
) -> list[dict[str, str]]:
    """Return an entry for each section with content. An unchanged section keeps its time."""
    previous_sections = (
        {section["key"]: section for section in existing.sections} if existing else {}
    )
    sections = []
    for key, columns in SECTION_COLUMNS.items():
        if not any(values[name] for name in columns):
            continue
        is_unchanged = key in previous_sections and all(
            values[name] == getattr(existing, name) for name in columns
        )
        new_section = {"key": key, "savedAt": format_timestamp(saved_at)}
        sections.append(previous_sections[key] if is_unchanged else new_section)
    return sections


def count_labour_minutes(payload: ProgressReportWrite, time_zone: ZoneInfo) -> int:
    """Return crew size times elapsed time. An end before the start is on the next day."""
    if payload.start_time is None or payload.end_time is None:
        return 0
    end_date = payload.date + timedelta(days=1 if payload.end_time < payload.start_time else 0)
    start = datetime.combine(payload.date, time.fromisoformat(payload.start_time), time_zone)
    end = datetime.combine(end_date, time.fromisoformat(payload.end_time), time_zone)
    # Subtraction within one time zone ignores a clock change.
    elapsed_minutes = (end.astimezone(UTC) - start.astimezone(UTC)) // timedelta(minutes=1)
    return max(elapsed_minutes, 0) * len(set(payload.user_ids))
