from datetime import timedelta

from putlog.hazards.models import HazardAssessment
from putlog.schemas import format_timestamp
from seed.people import AMAR, DALE, LUIS, PRIYA
from seed.site import DemoSite

HAZARDS = [
    {"text": "Falls", "control": "Harness on and tied off at all times"},
    {"text": "Dropped objects", "control": "Tools tethered, drop zone barricaded"},
    {"text": "Hot lines", "control": "Lines identified with the operator, keep clear"},
    {"text": "Manual handling", "control": "Two-person lifts, gin wheel for long gear"},
]
STEPS_TO_STATUS = {
    "submitted": [],
    "under_review": ["under_review"],
    "revision_requested": ["under_review", "revision_requested"],
    "approved": ["under_review", "approved"],
    "closed": ["under_review", "approved", "closed"],
}
# Task, work pack, author, status and day offset.
ASSESSMENTS = [
    ("Add a lift at bay 12", "WP-00062", AMAR, "submitted", 0),
    ("Base out the reactor stair tower", "WP-00901", "user-40209", "submitted", 0),
    ("Strike the sulphur pit birdcage", "WP-00085", LUIS, "under_review", 0),
    ("Move the hop-ups at the manway", "WP-00118", DALE, "revision_requested", -1),
    ("Deck out Exchanger E-101", "WP-00240", DALE, "approved", -1),
    ("Tie in the knockout drum tower", "WP-00015", "user-40206", "approved", -2),
    ("Strike the fan deck hanger", "WP-00007", AMAR, "closed", -2),
    ("Load out gear from Tank 204", "WP-00044", DALE, "closed", -3),
    ("Build the desalter tower", "WP-00031", "user-40207", "closed", -4),
    ("Fit toe boards at bay 9", "WP-00062", DALE, "closed", -4),
    ("Sheet the boiler house scaffold", "WP-00134", "user-40208", "closed", -6),
]


async def advance_status(site: DemoSite, assessment: HazardAssessment, status: str) -> None:
    step_delay = timedelta(hours=8) if status == "closed" else timedelta(minutes=12)
    at = min(assessment.created_at + step_delay, site.now)
    assessment.status = status
    assessment.reviewer_id = PRIYA
    if status == "revision_requested":
        assessment.review_comment = (
            "A crane is lifting overhead from 10:00. Add it and its control."
        )
    if status == "closed":
        key = site.create_media_key("sig")
        await site.attach_signature(assessment, key)
        assessment.signed_off_by = assessment.created_by
        assessment.signed_off_at = at
        assessment.sign_off = {
            "isAreaClear": True,
            "isPermitClosed": True,
            "hasRemainingHazards": False,
            "note": "",
            "signatureUri": key,
        }
    await site.save_as(assessment.created_by if status == "closed" else PRIYA, at, assessment)


async def seed_hazards(site: DemoSite) -> None:
    if not site.is_main:
        return
    for index, (task, work_pack_id, author_id, status, day_offset) in enumerate(ASSESSMENTS):
        created_at = site.get_datetime(day_offset, 7, 5 + index)
        user_ids = [author_id, "user-40205", "user-40210"]
        signatures = [
            {
                "userId": user_id,
                "at": format_timestamp(created_at),
                "signatureUri": site.create_media_key("sig"),
            }
            for user_id in user_ids
        ]
        assessment = HazardAssessment(
            project_id=site.project_id,
            id=f"hazard-{index + 1}",
            work_pack_id=work_pack_id,
            task=task,
            hazards=site.random.sample(HAZARDS, 3),
            user_ids=user_ids,
            signatures=signatures,
            created_by=author_id,
            created_at=created_at,
        )
        await site.save_as(author_id, created_at, assessment)
        for signature in signatures:
            await site.attach_signature(assessment, signature["signatureUri"])
        for step in STEPS_TO_STATUS[status]:
            await advance_status(site, assessment, step)
