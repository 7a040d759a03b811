from datetime import datetime, timedelta

from putlog.musters.models import Muster, MusterCheckIn, MusterRoster
from putlog.musters.schemas import RosterEntry
from putlog.people.models import Person
from seed.people import LUIS, PRIYA
from seed.site import DemoSite

# Type, day offset, hour, minute, caller, the number of people missing, and the reason.
PAST_MUSTERS = [
    ("drill", -34, 10, 30, LUIS, 0, ""),
    ("weather", -17, 14, 12, PRIYA, 0, "Lightning within 10 km. Work resumed at 15:10."),
    ("drill", -9, 9, 5, PRIYA, 0, ""),
    ("gas", -3, 13, 42, LUIS, 2, "Both had left without signing out. Confirmed by phone."),
]
PERSON_COUNT = 90
POINT_IDS = ["muster-point-a", "muster-point-b", "muster-point-c"]


def create_check_in(site: DemoSite, muster: Muster, person: Person) -> MusterCheckIn:
    at = muster.called_at + timedelta(seconds=site.random.triangular(50, 560, 190))
    return MusterCheckIn(
        project_id=site.project_id,
        id=site.create_id(),
        created_by=person.id if site.random.random() < 0.7 else muster.called_by,
        created_at=at,
        muster_id=muster.id,
        requested_muster_id=muster.id,
        muster_point_id=site.random.choice(POINT_IDS),
        user_id=person.id,
        at=at,
        queued_offline=site.random.random() < 0.15,
    )


def create_roster_entry(site: DemoSite, person: Person, shift_start: datetime) -> RosterEntry:
    at = shift_start - timedelta(minutes=site.random.randint(0, 25))
    return RosterEntry(user_id=person.id, type="in", at=at)


async def seed_musters(site: DemoSite) -> None:
    if not site.is_main:
        return
    for index, details in enumerate(PAST_MUSTERS):
        muster_type, day_offset, hour, minute, caller_id, missing_count, end_reason = details
        called_at = site.get_datetime(day_offset, hour, minute)
        muster = Muster(
            project_id=site.project_id,
            id=f"muster-{index + 1}",
            created_by=caller_id,
            created_at=called_at,
            muster_type=muster_type,
            status="ended",
            called_by=caller_id,
            called_at=called_at,
            ended_by=caller_id,
            ended_at=called_at + timedelta(minutes=site.random.randint(11, 19)),
            end_reason=end_reason,
        )
        await site.save_as(caller_id, called_at, muster)
        people = site.people[:PERSON_COUNT]
        shift_start = site.get_datetime(day_offset, 7)
        roster = MusterRoster(
            project_id=site.project_id,
            id=site.create_id(),
            created_at=called_at,
            muster_id=muster.id,
            entries=[
                create_roster_entry(site, person, shift_start).model_dump(mode="json")
                for person in people
            ],
        )
        present_people = people[: len(people) - missing_count]
        check_ins = [create_check_in(site, muster, person) for person in present_people]
        await site.writer.save_all([roster, *check_ins])
