"""Ten days of shifts, and about 200 people on site now. Priya and Dale are not signed in."""

import json
from datetime import datetime, timedelta

from putlog.attendance.models import AttendanceRecord
from putlog.people.models import Person
from seed.people import DALE, LUIS, PRIYA
from seed.site import DEV_DIRECTORY, DemoSite

DAY_COUNT = 10
NIGHT_CREW_ID = "crew-14"
WEEKEND_CREW_IDS = {"crew-3", "crew-4", NIGHT_CREW_ID}
SHIFT_LENGTH = timedelta(hours=10, minutes=5)
OUTSIDE_USER_IDS = {"user-40206", "user-40251", "user-40330"}
NOT_FIT_USER_IDS = {"user-40227"}
FORGOTTEN_USER_IDS = {"user-40240", "user-40302"}
# The named crew, who are all present.
LAST_NAMED_EMPLOYEE_NUMBER = "40217"
POSITIONS = json.loads((DEV_DIRECTORY / "demoSite.json").read_text())["positions"]


def build_record(
    site: DemoSite, person: Person, record_type: str, earliest: datetime
) -> AttendanceRecord:
    at = earliest + timedelta(seconds=site.random.randrange(20 * 60))
    return AttendanceRecord(
        project_id=site.project_id,
        id=site.create_id(),
        created_by=person.id,
        created_at=at,
        user_id=person.id,
        recorded_by=person.id,
        type=record_type,
        at=at,
        inside_boundary=True,
        fit_for_work=True,
        **POSITIONS["On site"],
    )


def move_outside(record: AttendanceRecord) -> None:
    record.sqlmodel_update({"inside_boundary": False, **POSITIONS["200 m outside"]})


def get_current_shift_start(site: DemoSite) -> datetime:
    """Outside day hours, the demo's crews are on a call-out that began two hours ago."""
    start = site.get_datetime(0, 6, 40)
    is_day_shift = timedelta(minutes=30) < site.now - start < timedelta(hours=12)
    return start if is_day_shift else site.now - timedelta(hours=2)


def build_history(site: DemoSite, person: Person, end: datetime) -> list[AttendanceRecord]:
    """Return the person's complete shifts that finish before `end`."""
    records = []
    has_history = person.has_login or person.crew_id in ("crew-1", "crew-2")
    for day_offset in range(-DAY_COUNT, 0):
        is_weekend = site.get_date(day_offset).weekday() >= 5
        start = site.get_datetime(day_offset, 18 if person.crew_id == NIGHT_CREW_ID else 6, 40)
        is_working = person.crew_id in WEEKEND_CREW_IDS or not is_weekend
        is_absent = not has_history and site.random.random() < 0.12
        if not is_working or is_absent or start + SHIFT_LENGTH + timedelta(hours=1) > end:
            continue
        sign_in = build_record(site, person, "in", start)
        sign_out = build_record(site, person, "out", sign_in.at + SHIFT_LENGTH)
        if person.has_login and day_offset % 5 == 1:
            move_outside(sign_out)
            sign_out.sqlmodel_update({"auto": True, "fit_for_work": None})
        if person.has_login and day_offset % 5 == 0:
            move_outside(sign_in)
        records += [sign_in, sign_out]
    return records


def is_on_site(site: DemoSite, person: Person) -> bool:
    if person.id in (PRIYA, DALE) or person.crew_id == NIGHT_CREW_ID:
        return False
    is_named = person.id in (LUIS, *OUTSIDE_USER_IDS, *NOT_FIT_USER_IDS, *FORGOTTEN_USER_IDS)
    is_named_crew = person.employee_number <= LAST_NAMED_EMPLOYEE_NUMBER
    return is_named or is_named_crew or site.random.random() < 0.9


async def seed_attendance(site: DemoSite) -> None:
    if not site.is_main:
        return
    current_start = get_current_shift_start(site)
    records = []
    for person in site.people:
        if person.crew_id is None:
            continue
        start = site.get_datetime(-1, 6, 40) if person.id in FORGOTTEN_USER_IDS else current_start
        records += build_history(site, person, start)
        if is_on_site(site, person):
            sign_in = build_record(site, person, "in", start)
            sign_in.fit_for_work = person.id not in NOT_FIT_USER_IDS
            if person.id in OUTSIDE_USER_IDS:
                move_outside(sign_in)
            records.append(sign_in)
    await site.writer.save_all(sorted(records, key=lambda record: record.at))
