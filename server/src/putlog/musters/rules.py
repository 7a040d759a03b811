"""Starting, merging, replacing and ending a muster."""

from datetime import timedelta

from putlog.errors import RuleError
from putlog.musters.expected import find_active_muster
from putlog.musters.models import Muster
from putlog.musters.schemas import MusterWrite
from putlog.musters.summary import load_muster_summary
from putlog.records.entity import ColumnValues, WriteContext

MERGE_WINDOW = timedelta(minutes=10)


async def start_muster(context: WriteContext, payload: MusterWrite) -> ColumnValues:
    """Return the new row's values. End the active muster, unless this start merges into it."""
    if payload.status != "active":
        raise RuleError("invalid_transition", f"a new muster cannot be {payload.status}")
    values: ColumnValues = {
        "muster_type": payload.muster_type,
        "called_by": context.member.user_id,
        "called_at": context.correct_device_time(payload.device_time or context.now),
    }
    active = await find_active_muster(context)
    if active is None:
        return values
    if active.muster_type != "drill" and context.now - active.called_at < MERGE_WINDOW:
        return values | {"status": "merged", "merged_into_id": active.id}
    active.sqlmodel_update(
        {
            "status": "ended",
            "ended_at": context.now,
            "ended_by": context.member.user_id,
            "replaced_by_id": context.record_id,
        }
    )
    await context.writer.save(active)
    return values


async def end_muster(context: WriteContext, payload: MusterWrite, muster: Muster) -> ColumnValues:
    if muster.status == "merged":
        detail = f"muster {muster.id} was merged into {muster.merged_into_id}"
        raise RuleError("muster_merged", detail)
    if (muster.status, payload.status) != ("active", "ended"):
        detail = f"status cannot change from {muster.status} to {payload.status}"
        raise RuleError("invalid_transition", detail)
    end_reason = payload.end_reason.strip()
    if not end_reason and (missing := (await load_muster_summary(context.session, muster)).missing):
        detail = f"endReason is required while {len(missing)} people are missing"
        raise RuleError("reason_required", detail)
    # The server's time, not the device's: every other phone saw the muster as active until now.
    return {
        "status": "ended",
        "ended_at": context.now,
        "ended_by": context.member.user_id,
        "end_reason": end_reason,
    }
