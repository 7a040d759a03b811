"""A muster's headcount, from its roster rows and its check-ins."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.musters.models import Muster, MusterCheckIn, MusterRoster
from putlog.musters.schemas import RosterEntry


@dataclass(frozen=True)
class MusterSummary:
    muster: Muster
    # The time of each person's first check-in, by user id. It can be after `muster.ended_at`.
    accounted: dict[str, datetime]
    # Expected people without a check-in. Type `out` means "Signed out, unconfirmed".
    missing: list[RosterEntry]

    @property
    def expected_count(self) -> int:
        return len(self.accounted) + len(self.missing)


def build_muster_summary(
    muster: Muster, rosters: Sequence[MusterRoster], check_ins: Sequence[MusterCheckIn]
) -> MusterSummary:
    """`rosters` and `check_ins` are the muster's own, with any withdrawals of those check-ins."""
    withdrawals = {(row.withdrawn_check_in_id, row.created_by) for row in check_ins}
    accounted: dict[str, datetime] = {}
    for row in sorted(check_ins, key=lambda check_in: check_in.at):
        if row.withdrawn_check_in_id is None and (row.id, row.created_by) not in withdrawals:
            accounted.setdefault(row.user_id, row.at)
    entries = {
        entry["userId"]: entry
        for roster in sorted(rosters, key=lambda roster: roster.revision)
        for entry in roster.entries
    }
    missing = [
        RosterEntry.model_validate(entry)
        for user_id, entry in entries.items()
        if user_id not in accounted
    ]
    return MusterSummary(muster, accounted, missing)


async def load_muster_summary(session: AsyncSession, muster: Muster) -> MusterSummary:
    roster_statement = select(MusterRoster).where(
        MusterRoster.project_id == muster.project_id, MusterRoster.muster_id == muster.id
    )
    check_in_statement = select(MusterCheckIn).where(
        MusterCheckIn.project_id == muster.project_id,
        or_(
            col(MusterCheckIn.muster_id) == muster.id,
            col(MusterCheckIn.withdrawn_check_in_id).is_not(None),
        ),
    )
    rosters = (await session.exec(roster_statement)).all()
    check_ins = (await session.exec(check_in_statement)).all()
    return build_muster_summary(muster, rosters, check_ins)
