"""Three weeks of timesheets that follow attendance, and today's for Northline Access."""

from collections import defaultdict
from datetime import date

from sqlmodel import col, select

from putlog.attendance.models import AttendanceRecord
from putlog.people.models import Crew, Person
from putlog.timesheets.models import Timesheet
from seed.attendance import NIGHT_CREW_ID, WEEKEND_CREW_IDS
from seed.people import LUIS, PRIYA
from seed.site import DemoSite

DAY_COUNT = 21
AUTHOR_IDS = {"northline": LUIS, "apex": PRIYA}
DAY_TIMES = {"start": "07:00", "end": "17:00"}
NIGHT_TIMES = {"start": "19:00", "end": "05:00"}
OVERTIME_TIMES = {"start": "07:00", "end": "18:30"}
# The crews whose supervisors have entered today's hours so far.
TODAY_CREW_IDS = {"crew-2", "crew-3", "crew-4"}


async def list_attendees_by_date(site: DemoSite) -> dict[date, set[str]]:
    statement = select(col(AttendanceRecord.user_id), col(AttendanceRecord.at)).where(
        AttendanceRecord.project_id == site.project_id, AttendanceRecord.type == "in"
    )
    attendees: dict[date, set[str]] = defaultdict(set)
    for user_id, at in await site.writer.session.exec(statement):
        attendees[at.astimezone(site.time_zone).date()].add(user_id)
    return attendees


def list_workers(site: DemoSite, day: date, attendee_ids: set[str]) -> list[Person]:
    """Follow attendance on a day that has it, and the roster on any other."""
    crew = [person for person in site.people if person.crew_id]
    if day == site.get_date():
        return [person for person in crew if person.crew_id in TODAY_CREW_IDS]
    if len(attendee_ids) > len(WEEKEND_CREW_IDS):
        return [person for person in crew if person.id in attendee_ids]
    rostered = [p for p in crew if day.weekday() < 5 or p.crew_id in WEEKEND_CREW_IDS]
    return [person for person in rostered if site.random.random() < 0.9]


def choose_times(site: DemoSite, person: Person) -> dict[str, str]:
    if person.crew_id == NIGHT_CREW_ID:
        return NIGHT_TIMES
    return OVERTIME_TIMES if site.random.random() < 0.03 else DAY_TIMES


async def seed_timesheets(site: DemoSite) -> None:
    if not site.is_main:
        return
    crews = await site.writer.session.exec(select(Crew).where(Crew.project_id == site.project_id))
    supervisor_ids = {crew.id: crew.supervisor_id for crew in crews}
    attendees = await list_attendees_by_date(site)
    for day_offset in range(-DAY_COUNT, 1):
        day = site.get_date(day_offset)
        workers = list_workers(site, day, attendees[day])
        created_at = site.get_datetime(day_offset, 17, 20)
        for company_id, author_id in AUTHOR_IDS.items():
            entries = [
                {
                    "userId": person.id,
                    "supervisorId": supervisor_ids[person.crew_id],
                    **choose_times(site, person),
                }
                for person in workers
                if person.company_id == company_id
            ]
            if not entries:
                continue
            timesheet = Timesheet(
                project_id=site.project_id,
                id=f"timesheet-{day.isoformat()}-{company_id}",
                date=day,
                company_id=company_id,
                shift_id="days",
                entries=entries,
                created_by=author_id,
                created_at=created_at,
            )
            await site.save_as(author_id, created_at, timesheet)
