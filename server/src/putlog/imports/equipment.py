"""Imports of inventory items, assets and checklists."""

from collections.abc import Hashable
from uuid import uuid4

from sqlmodel import col, select

from putlog.imports.columns import (
    Column,
    create_choice_parser,
    parse_boolean,
    parse_quantity,
    parse_text,
)
from putlog.imports.importer import CellError, ImportCounts, Importer, Values
from putlog.inspections.models import Asset, ChecklistTemplate
from putlog.inventory.models import InventoryItem, InventoryMovement
from putlog.inventory.stock import apply_movement
from putlog.projects.administration import derive_id
from putlog.projects.models import Project
from putlog.records.writer import ProjectWriter

ASSET_TYPES = ("ppe", "vehicle", "equipment")
MAX_CHECKLIST_ITEM_COUNT = 500


class InventoryImporter(Importer):
    table = InventoryItem
    key_fields = ("name", "size")
    columns = (
        Column("name", ("name", "component", "item"), parse_text, is_required=True),
        Column("size", ("size",), parse_text),
        Column("unit", ("unit",), parse_text),
        Column("opening_qty", ("quantity", "qty", "qty on hand", "on hand"), parse_quantity),
        Column("is_active", ("active",), parse_boolean),
    )

    async def save_batch(
        self, writer: ProjectWriter, rows: list[Values], counts: ImportCounts
    ) -> None:
        """Record the quantity as a stock count, but only for an item with no movement yet."""
        await super().save_batch(writer, rows, counts)
        quantities = {row["id"]: row["opening_qty"] for row in rows if "opening_qty" in row}
        statement = select(InventoryItem.id).where(
            InventoryItem.project_id == self.project.id,
            col(InventoryItem.id).in_(quantities),
            col(InventoryItem.last_movement_id).is_(None),
        )
        item_ids = (await writer.session.exec(statement)).all()
        if not item_ids:
            return
        movement = InventoryMovement(
            project_id=self.project.id,
            id=str(uuid4()),
            movement_type="count",
            materials=[{"itemId": item_id, "qty": quantities[item_id]} for item_id in item_ids],
            note="Opening stock",
        )
        await writer.save(movement)
        await apply_movement(writer, movement)


class AssetImporter(Importer):
    table = Asset
    columns = (
        Column("name", ("name", "asset"), parse_text, is_required=True),
        Column(
            "target_type", ("type", "kind"), create_choice_parser(*ASSET_TYPES), is_required=True
        ),
        Column("serial_number", ("serial number", "serial", "serial no"), parse_text),
    )


class ChecklistImporter(Importer):
    """Each row is one item. A checklist's rows replace all of its items."""

    table = ChecklistTemplate
    columns = (
        Column("name", ("checklist", "name"), parse_text, is_required=True),
        Column(
            "target_type",
            ("type", "kind"),
            create_choice_parser("tag", *ASSET_TYPES, scaffold="tag"),
            is_required=True,
        ),
        Column("section", ("section",), parse_text),
        Column("text", ("item", "question", "check"), parse_text, is_required=True),
    )

    def __init__(self, project: Project) -> None:
        super().__init__(project)
        self.checklists: dict[str, Values] = {}

    def resolve_row(self, values: Values) -> Values:
        values = super().resolve_row(values)
        checklist = self.checklists.setdefault(values["id"], values | {"items": []})
        if checklist["target_type"] != values["target_type"]:
            raise CellError("target_type", "differs from the checklist's earlier rows")
        if len(checklist["items"]) == MAX_CHECKLIST_ITEM_COUNT:
            raise CellError("text", f"is past the limit of {MAX_CHECKLIST_ITEM_COUNT} items")
        section, text = values.get("section", ""), values["text"]
        checklist["items"].append(
            {"id": derive_id(section, text), "section": section, "text": text}
        )
        return values

    def get_row_key(self, values: Values) -> Hashable:
        return values["id"], derive_id(values.get("section", ""), values["text"])

    def merge_rows(self, rows: list[Values]) -> list[Values]:
        return list(self.checklists.values())
