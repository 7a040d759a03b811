from datetime import datetime, timedelta

from putlog.inspections.models import Asset, ChecklistTemplate, Inspection
from putlog.inspections.starter_checklists import build_starter_checklists
from putlog.tags.models import Tag
from seed.people import AMAR, DALE, LUIS, PRIYA
from seed.site import DemoSite

# Target type, name, serial number prefix, and the numbers in use.
ASSET_GROUPS = [
    ("ppe", "Harness", "HS", [11, 12, 14, 17, 22, 23]),
    ("ppe", "Lanyard", "LY", [3, 8, 9]),
    ("vehicle", "Truck", "TR", [7, 12]),
    ("vehicle", "Forklift", "FL", [2]),
    ("equipment", "Gin wheel", "GW", [1, 4]),
    ("equipment", "Hoist", "HO", [2]),
    ("equipment", "Impact wrench", "IW", [5, 6]),
]
# A defect is the index of the failed item, and its note.
Defect = tuple[int, str]
ASSET_DEFECTS = {"Harness 23": (1, "Cut in the left leg strap")}
RED_TAG_DEFECTS = [(5, "Two ties removed at lift 3"), (10, "Mid rail missing on the top deck")]
EARLIER_DEFECT = (9, "Toe board missing")
# These scaffolds get earlier inspections as well as their latest.
SCAFFOLDS_WITH_HISTORY = 6


def build_inspection(
    site: DemoSite,
    template: ChecklistTemplate,
    target: Tag | Asset,
    at: datetime,
    user_id: str | None,
    defect: Defect | None,
) -> Inspection:
    failed_index, note = defect or (None, "")
    answers = [
        {
            "itemId": item["id"],
            "section": item["section"],
            "text": item["text"],
            "result": "fail" if index == failed_index else "pass",
            "note": note if index == failed_index else "",
            "photoKeys": [],
        }
        for index, item in enumerate(template.items)
    ]
    return Inspection(
        project_id=site.project_id,
        id=site.create_id(),
        target_type=template.target_type,
        target_id=target.id,
        scaffold_id=target.scaffold_id if isinstance(target, Tag) else None,
        template_id=template.id,
        template_name=template.name,
        answers=answers,
        result="fail" if defect else "pass",
        action_taken="Taken out of use and reported to the supervisor." if defect else "",
        further_action="Put it right, then inspect it again." if defect else "",
        signature_uri=site.create_media_key("sig"),
        at=at,
        created_by=user_id,
        created_at=at,
    )


def build_tag_inspections(site: DemoSite, template: ChecklistTemplate) -> list[Inspection]:
    """Return the inspection behind each named or red tag, and link each red to its fail."""
    inspections = []
    for index, scaffold in enumerate(site.scaffolds):
        tags = [tag for tag in site.tags if tag.scaffold_id == scaffold.id]
        if not tags or (tags[0].colour != "red" and index >= 4 * SCAFFOLDS_WITH_HISTORY):
            continue
        tag = tags[0]
        at = tag.last_inspected_at or site.now
        defect = site.random.choice(RED_TAG_DEFECTS) if tag.colour == "red" else None
        latest = build_inspection(site, template, tag, at, tag.last_inspected_by, defect)
        inspections.append(latest)
        for red_tag in tags if defect else []:
            red_tag.restriction_ids = [latest.id]
        if site.is_main and index < SCAFFOLDS_WITH_HISTORY:
            earlier_at = at - timedelta(days=1)
            inspections.append(
                build_inspection(site, template, tag, earlier_at, LUIS, EARLIER_DEFECT)
            )
    return inspections


def build_assets(site: DemoSite) -> list[Asset]:
    return [
        Asset(
            project_id=site.project_id,
            id=f"{name.lower().replace(' ', '-')}-{number}",
            name=f"{name} {number}",
            target_type=target_type,
            serial_number=f"{prefix}-{site.random.randint(10000, 99999)}",
            created_by=PRIYA,
        )
        for target_type, name, prefix, numbers in (ASSET_GROUPS if site.is_main else [])
        for number in numbers
    ]


async def seed_inspections(site: DemoSite) -> None:
    templates = {item.target_type: item for item in build_starter_checklists(site.project_id)}
    inspections = build_tag_inspections(site, templates["tag"])
    assets = build_assets(site)
    for asset in assets:
        at = site.get_datetime(-site.random.randint(1, 6), 6, site.random.randint(30, 59))
        defect = ASSET_DEFECTS.get(asset.name)
        user_id = site.random.choice([DALE, AMAR])
        template = templates[asset.target_type]
        inspections.append(build_inspection(site, template, asset, at, user_id, defect))
        asset.last_inspected_at = at
        if defect:
            asset.status, asset.restriction_ids = "out_of_service", [inspections[-1].id]
    await site.writer.save_all([*templates.values(), *assets, *inspections, *site.tags])
    for inspection in inspections:
        await site.attach_signature(inspection, str(inspection.signature_uri))
