"""Steps that the muster tests share."""

from datetime import UTC, datetime, timedelta

from putlog.musters.models import Muster
from tests.support.site import create_id


def get_time(minutes_ago=0):
    return datetime.now(UTC) - timedelta(minutes=minutes_ago)


def create_start(muster_type="gas", **fields):
    return {"musterType": muster_type, "status": "active", "endReason": "", **fields}


async def start_muster(phone, muster_type="gas", **fields):
    return await phone.store("musters", create_start(muster_type, **fields))


async def end_muster(phone, muster, reason="All clear"):
    return await phone.put("musters", {**muster, "status": "ended", "endReason": reason})


async def add_ended_muster(site, called_minutes_ago, ended_minutes_ago):
    return await site.add_record(
        Muster,
        muster_type="gas",
        status="ended",
        called_by="someone",
        called_at=get_time(called_minutes_ago),
        ended_at=get_time(ended_minutes_ago),
    )


def create_check_in(phone, muster_id=None, minutes_ago=0, **fields):
    return {
        "id": create_id(),
        "projectId": phone.project_id,
        "musterId": muster_id,
        "userId": phone.user_id,
        "at": get_time(minutes_ago).isoformat(),
        "queuedOffline": False,
        **fields,
    }


async def post_check_in(phone, body, key=None):
    parent = f"musters/{body['musterId']}" if body["musterId"] else f"projects/{body['projectId']}"
    return await phone.send("POST", f"/{parent}/checkins", key=key, json=body)


async def check_in(phone, muster_id=None, minutes_ago=0, **fields):
    """Post a check-in that must succeed. Return the stored record."""
    response = await post_check_in(phone, create_check_in(phone, muster_id, minutes_ago, **fields))
    assert response.status_code == 200, response.text
    return response.json()


async def record_attendance(phone, attendance_type, minutes_ago=0, auto=False):
    record = {
        "userId": phone.user_id,
        "type": attendance_type,
        "at": get_time(minutes_ago).isoformat(),
        "lat": -27.4,
        "lng": 153.15,
        "fitForWork": True if attendance_type == "in" else None,
        "signatureUri": None,
        "auto": auto,
    }
    return await phone.store("attendance-records", record)
