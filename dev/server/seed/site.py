"""What every seed module shares. All people and companies in the demo are invented."""

import io
import json
import math
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from putlog.media.service import claim_media_keys, get_media_file, store_media
from putlog.people.models import Person
from putlog.records.models import RecordTable
from putlog.records.writer import Actor, ProjectWriter
from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from putlog.work_packs.models import WorkPack

DEV_DIRECTORY = Path(__file__).parents[2]
SEED_DEVICE_ID = "demo-seed"


@dataclass
class DemoSite:
    """One project being seeded. The lists fill as the seed modules run."""

    writer: ProjectWriter
    media_directory: Path
    # True for the refinery, and False for the small second project.
    is_main: bool
    random: Random
    people: list[Person] = field(default_factory=list)
    work_packs: list[WorkPack] = field(default_factory=list)
    scaffolds: list[Scaffold] = field(default_factory=list)
    tags: list[Tag] = field(default_factory=list)

    @property
    def project_id(self) -> str:
        return self.writer.project.id

    @property
    def now(self) -> datetime:
        return self.writer.now

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.writer.project.time_zone)

    def get_date(self, day_offset: int = 0) -> date:
        return self.now.astimezone(self.time_zone).date() + timedelta(days=day_offset)

    def get_datetime(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        """Return that local time, or now if it is still in the future."""
        local = datetime.combine(self.get_date(day_offset), time(hour, minute), self.time_zone)
        return min(local, self.now)

    def create_id(self) -> str:
        return str(UUID(int=self.random.getrandbits(128), version=4))

    def create_media_key(self, extension: str) -> str:
        return f"{self.create_id()}.{extension}"

    async def save_as(self, user_id: str | None, at: datetime, record: RecordTable) -> None:
        """Save `record` so that its History shows this user and time."""
        self.writer.actor = Actor(user_id, SEED_DEVICE_ID, at)
        await self.writer.save(record)
        self.writer.actor = Actor(None, SEED_DEVICE_ID)

    async def attach_file(self, record: RecordTable, key: str, content: bytes) -> None:
        await claim_media_keys(self.writer.session, record, record.created_by, [key])
        media_file = await get_media_file(self.writer.session, key)
        await store_media(self.media_directory, media_file, io.BytesIO(content))

    async def attach_signature(self, record: RecordTable, key: str) -> None:
        loop_rate, height = self.random.uniform(0.5, 0.9), self.random.uniform(45, 80)
        points = [
            (
                90 + step * 5 + 26 * math.cos(step * loop_rate),
                150
                + height * math.sin(step * loop_rate) * math.cos(step * 0.11) * (1 - step / 130),
            )
            for step in range(84)
        ]
        path = "M" + "L".join(f"{x:.0f} {y:.0f}" for x, y in points)
        signature = {"format": "putlog-signature", "version": 1, "path": path}
        await self.attach_file(record, key, json.dumps(signature, separators=(",", ":")).encode())
