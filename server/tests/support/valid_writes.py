"""One valid create for every writable entity, and the records that they refer to."""

from datetime import date

from putlog.competencies.models import CompetencyTemplate
from putlog.documents.models import Document
from putlog.inspections.models import ChecklistTemplate
from putlog.inventory.models import InventoryItem
from putlog.people.models import Company, Shift
from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from putlog.work_packs.models import WorkPack
from tests.support.payloads import build_assessment, create_media_key

AT = "2027-01-11T07:00:00.000Z"
DATE = "2027-01-11"
SCAFFOLD_SIZE = {"lat": -27.4, "lng": 153.15, "height_m": 6, "length_m": 4, "width_m": 2}


async def add_references(site):
    """Store the records that `build_valid_writes` names, and return a colleague's id."""
    await site.add_record(Company, id="company", name="Northline")
    await site.add_record(Shift, id="shift", name="Days", start_time="07:00", end_time="17:00")
    await site.add_record(WorkPack, id="WP-00001", number=1, scope="Pipe rack")
    await site.add_record(Scaffold, id="scaffold", name="E-101", **SCAFFOLD_SIZE)
    await site.add_record(
        Tag,
        id="tag",
        code="T-1",
        scaffold_id="scaffold",
        colour="green",
        expires_at=date(2027, 1, 1),
    )
    await site.add_record(
        ChecklistTemplate, id="checklist", name="Tags", target_type="tag", items=[]
    )
    await site.add_record(InventoryItem, id="item", name="Ledger")
    await site.add_record(Document, id="document", kind="hse", title="Plan", date=date(2027, 1, 1))
    await site.add_record(
        CompetencyTemplate,
        id="competency",
        name="Ringlock",
        criteria=["Bases out"],
        validity_months=12,
    )
    return (await site.add_person()).id


def build_safety_writes(author):
    answer = {
        "itemId": "a",
        "section": "",
        "text": "Ties",
        "result": "pass",
        "note": "",
        "photoKeys": [],
    }
    return {
        "hazard-assessments": build_assessment(author),
        "scaffolds": {"name": "E-118", "area": "", "workPackId": None, **SCAFFOLD_SIZE},
        "tags": {
            "code": "T-2",
            "scaffoldId": "scaffold",
            "entryPoint": "",
            "colour": "green",
            "dutyRating": "light",
            "precautions": "",
            "isHarnessRequired": False,
        },
        "tag-status-changes": {"tagId": "tag", "colour": "green", "reason": "Fixed", "at": AT},
        "assets": {"name": "Harness 17", "targetType": "ppe", "serialNumber": ""},
        "inspections": {
            "targetType": "tag",
            "targetId": "tag",
            "scaffoldId": "scaffold",
            "templateId": "checklist",
            "templateName": "Tags",
            "answers": [answer],
            "photoKeys": [],
            "actionTaken": "",
            "furtherAction": "",
            "signatureUri": create_media_key(),
            "clearedRestrictionIds": [],
            "at": AT,
        },
    }


def build_people_writes(author, colleague_id):
    entry = {"userId": colleague_id, "start": "07:00", "end": "17:00", "supervisorId": None}
    return {
        "attendance-records": {
            "userId": author.user_id,
            "type": "in",
            "at": AT,
            "lat": -27.4,
            "lng": 153.15,
            "fitForWork": True,
            "signatureUri": None,
            "auto": False,
        },
        "musters": {"musterType": "drill", "status": "active", "endReason": ""},
        "muster-check-ins": {"userId": author.user_id, "at": AT, "queuedOffline": False},
        "timesheets": {
            "date": DATE,
            "companyId": "company",
            "shiftId": "shift",
            "entries": [entry],
        },
        "documents": {
            "kind": "toolbox",
            "title": "Dropped objects",
            "date": DATE,
            "notes": "Tether tools",
            "attendeeIds": [colleague_id],
            "attachedDocumentId": None,
        },
        "document-signatures": {
            "documentId": "document",
            "userId": author.user_id,
            "at": AT,
            "signatureUri": create_media_key(),
        },
        "competency-evaluations": {
            "userId": colleague_id,
            "templateId": "competency",
            "answers": [{"criterion": "Bases out", "result": "fail"}],
            "result": "fail",
            "at": AT,
            "expiresAt": None,
            "note": "",
            "signatureUri": create_media_key(),
        },
    }


def build_work_writes(author):
    materials = [{"itemId": "item", "qty": 32}]
    return {
        "work-packs": {
            "id": "WP-00002",
            "number": 2,
            "scope": "Tank roof",
            "buildType": "",
            "activity": "build",
            "plannedDate": None,
            "status": "active",
            "drawingKeys": [],
        },
        "requisitions": {
            "workType": "build",
            "purpose": "Access",
            "scaffoldId": "scaffold",
            "location": "",
            "dueDate": None,
            "priority": "normal",
            "workPackId": None,
            "tagIds": ["tag"],
            "photoKeys": [],
            "status": "submitted",
            "rejectionReason": "",
        },
        "progress-reports": {
            "workPackId": "WP-00001",
            "date": DATE,
            "fieldCopyAuthorId": author.user_id,
            "buildType": "",
            "activity": "build",
            "workDone": "Two lifts",
            "userIds": [],
            "startTime": None,
            "endTime": None,
            "materials": materials,
            "delays": "",
            "delayMinutes": 0,
            "photoKeys": [],
            "status": "open",
        },
        "leases": {
            "scaffoldId": "scaffold",
            "start": DATE,
            "end": None,
            "minimumDays": 28,
            "recipientName": "Client",
            "signatureUri": create_media_key(),
            "handoverNote": "",
            "offHireNote": "",
        },
        "inventory-movements": {
            "movementType": "receive",
            "materials": materials,
            "scaffoldId": None,
            "note": "",
        },
        "messages": {"parentType": "scaffold", "parentId": "scaffold", "text": "Crane at two"},
    }


def build_valid_writes(author, colleague_id):
    return (
        build_safety_writes(author)
        | build_people_writes(author, colleague_id)
        | build_work_writes(author)
    )
