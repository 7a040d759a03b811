"""Imports of work packs, scaffolds, tags and muster points."""

from datetime import UTC, datetime

import shapely
from shapely.geometry import shape
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.imports.columns import (
    Column,
    create_choice_parser,
    parse_boolean,
    parse_decimal,
    parse_identifier,
    parse_long_text,
    parse_metres,
    parse_text,
    parse_work_pack_id,
)
from putlog.imports.dates import parse_date
from putlog.imports.importer import CellError, Importer, NameIndex, Values
from putlog.muster_points.models import MusterPoint
from putlog.projects.models import Project
from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from putlog.tags.rules import compute_expiry
from putlog.work_packs.models import WorkPack

# About 5 km.
MAX_DEGREES_OUTSIDE_BOUNDARY = 0.05
POSITION_COLUMNS = (
    Column("lat", ("latitude", "lat"), parse_decimal, is_required=True),
    Column("lng", ("longitude", "lng", "lon", "long"), parse_decimal, is_required=True),
)


class PositionImporter(Importer):
    """Refuses a position that is far from the site."""

    def __init__(self, project: Project) -> None:
        super().__init__(project)
        self.surroundings = shape(project.boundary).buffer(MAX_DEGREES_OUTSIDE_BOUNDARY)
        shapely.prepare(self.surroundings)

    def resolve_row(self, values: Values) -> Values:
        if shapely.contains_xy(self.surroundings, values["lng"], values["lat"]):
            return super().resolve_row(values)
        if shapely.contains_xy(self.surroundings, values["lat"], values["lng"]):
            raise CellError("lat", "is the longitude: latitude and longitude are swapped")
        raise CellError("lat", f"with longitude {values['lng']} is more than 5 km from the site")


class WorkPackImporter(Importer):
    table = WorkPack
    key_fields = ("id",)
    columns = (
        Column("id", ("work pack", "number", "wp", "id"), parse_work_pack_id, is_required=True),
        Column("scope", ("scope", "description"), parse_long_text, is_required=True),
        Column("build_type", ("build type",), parse_text),
        Column("activity", ("activity",), create_choice_parser("build", "modify", "dismantle")),
        Column("planned_date", ("planned date", "date"), parse_date),
        Column("status", ("status",), create_choice_parser("active", "on_hold", "complete")),
    )

    def resolve_row(self, values: Values) -> Values:
        return values | {"number": int(values["id"].removeprefix("WP-"))}


class ScaffoldImporter(PositionImporter):
    table = Scaffold
    columns = (
        Column("name", ("name", "scaffold", "scaffold name"), parse_text, is_required=True),
        Column("area", ("area",), parse_text),
        Column("work_pack_id", ("work pack", "wp"), parse_work_pack_id),
        *POSITION_COLUMNS,
        Column("height_m", ("height (m)", "height"), parse_metres, is_required=True),
        Column("length_m", ("length (m)", "length"), parse_metres, is_required=True),
        Column("width_m", ("width (m)", "width"), parse_metres, is_required=True),
    )

    async def load_references(self, session: AsyncSession) -> None:
        await super().load_references(session)
        self.work_packs = await NameIndex.load(session, self.project.id, WorkPack, "id")

    def resolve_row(self, values: Values) -> Values:
        work_pack_id = values.get("work_pack_id")
        if work_pack_id and not self.work_packs.find_id("work_pack_id", work_pack_id):
            raise CellError("work_pack_id", "is not on the project; import work-packs first")
        return super().resolve_row(values)


class TagImporter(Importer):
    table = Tag
    key_fields = ("code",)
    create_only_fields = ("colour", "status", "expires_at", "restriction_ids")
    columns = (
        Column(
            "code", ("code", "tag", "tag code", "tag number"), parse_identifier, is_required=True
        ),
        Column("scaffold_id", ("scaffold", "scaffold name"), parse_text, is_required=True),
        Column(
            "colour",
            ("colour", "color"),
            create_choice_parser("green", "yellow", "red", amber="yellow"),
            is_required=True,
        ),
        Column("expires_at", ("expires", "expiry", "expiry date"), parse_date, is_required=True),
        Column("status", ("status",), create_choice_parser("active", "dismantled")),
        Column("entry_point", ("entry point",), parse_text),
        Column(
            "duty_rating", ("duty rating", "duty"), create_choice_parser("light", "medium", "heavy")
        ),
        Column("precautions", ("precautions",), parse_long_text),
        Column("is_harness_required", ("harness required", "harness"), parse_boolean),
    )

    async def load_references(self, session: AsyncSession) -> None:
        await super().load_references(session)
        self.scaffolds = await NameIndex.load(session, self.project.id, Scaffold, "name")
        self.latest_expiry = compute_expiry(self.project, datetime.now(UTC))
        statement = select(Tag.id, Tag.scaffold_id).where(Tag.project_id == self.project.id)
        self.scaffold_ids_by_tag = dict((await session.exec(statement)).all())

    def resolve_row(self, values: Values) -> Values:
        values = super().resolve_row(values | {"code": values["code"].upper()})
        scaffold_id = self.scaffolds.find_id("scaffold_id", values["scaffold_id"])
        if scaffold_id is None:
            raise CellError("scaffold_id", "is not on the project; import scaffolds first")
        # Moving a red tag would make its scaffold read as safe.
        if self.scaffold_ids_by_tag.get(values["id"], scaffold_id) != scaffold_id:
            raise CellError("scaffold_id", "is not this tag's scaffold, and a tag cannot be moved")
        if values["expires_at"] > self.latest_expiry:
            detail = f"is after {self.latest_expiry}, the expiry of an inspection done today"
            raise CellError("expires_at", detail)
        restriction_ids = [] if values["colour"] == "green" else [values["id"]]
        return values | {"scaffold_id": scaffold_id, "restriction_ids": restriction_ids}

    def get_defaults(self) -> Values:
        """An unstated duty rating must not overstate what the scaffold can carry."""
        return {"duty_rating": "light"}


class MusterPointImporter(PositionImporter):
    table = MusterPoint
    columns = (
        Column("name", ("name", "muster point"), parse_text, is_required=True),
        Column("kind", ("kind", "type"), create_choice_parser("muster", "meeting")),
        Column("location_description", ("location", "description"), parse_text),
        *POSITION_COLUMNS,
        Column("is_active", ("active",), parse_boolean),
    )
