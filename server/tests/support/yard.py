from datetime import UTC, datetime, timedelta

from putlog.scaffolds.models import Scaffold


async def add_scaffold(site):
    """Return the id of a new scaffold."""
    dimensions = {"height_m": 6, "length_m": 4, "width_m": 2}
    return (await site.add_record(Scaffold, name="E-101", lat=-27.4, lng=153.15, **dimensions)).id


def format_past_time(**age):
    return (datetime.now(UTC) - timedelta(**age)).isoformat()
