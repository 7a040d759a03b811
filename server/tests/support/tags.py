from datetime import UTC, date, datetime

from putlog.inspections.models import ChecklistTemplate
from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from tests.support.payloads import create_media_key
from tests.support.site import create_id


async def add_scaffold(site):
    return await site.add_record(
        Scaffold, name="E-101", lat=-27.4, lng=153.15, height_m=6, length_m=4, width_m=2
    )


async def add_tag(site, scaffold=None, **values):
    defaults = {"code": create_id(), "colour": "green", "expires_at": date(2025, 3, 1)}
    scaffold = scaffold or await add_scaffold(site)
    return await site.add_record(Tag, scaffold_id=scaffold.id, **defaults | values)


async def add_template(site, target_type="tag"):
    return await site.add_record(
        ChecklistTemplate, id=target_type, name="Checklist", target_type=target_type, items=[]
    )


async def fetch_record(phone, entity, record_id):
    return (await phone.get(f"/{entity}/{record_id}")).json()


def build_change(tag_id, colour, /, **fields):
    at = datetime.now(UTC).isoformat()
    return {"tagId": tag_id, "colour": colour, "reason": "", "at": at, **fields}


def build_inspection(target_id, result, target_type="tag", /, **fields):
    answer = {"itemId": "ties", "section": "", "text": "Ties", "note": "", "photoKeys": []}
    return {
        "targetType": target_type,
        "targetId": target_id,
        "scaffoldId": None,
        "templateId": target_type,
        "templateName": "Checklist",
        "answers": [{**answer, "result": result}],
        "photoKeys": [],
        "actionTaken": "",
        "furtherAction": "",
        "signatureUri": create_media_key(),
        "clearedRestrictionIds": [],
        "at": datetime.now(UTC).isoformat(),
        **fields,
    }
