import pytest

ENTITY = "requisitions"
REQUISITION = {
    "workType": "build",
    "purpose": "Valve access",
    "scaffoldId": None,
    "location": "Crude unit",
    "dueDate": "2027-01-15",
    "priority": "normal",
    "workPackId": None,
    "tagIds": [],
    "photoKeys": [],
    "status": "submitted",
    "rejectionReason": "",
}


@pytest.fixture
async def submitted(crew):
    return await crew.store(ENTITY, REQUISITION)


@pytest.fixture
async def approved(supervisor, submitted):
    return await supervisor.store(ENTITY, {**submitted, "status": "approved"})


@pytest.fixture
async def complete(crew, approved):
    in_progress = await crew.store(ENTITY, {**approved, "status": "in_progress"})
    return await crew.store(ENTITY, {**in_progress, "status": "complete"})


async def test_requisitions_are_numbered_in_arrival_order(crew, submitted):
    second = await crew.store(ENTITY, REQUISITION)

    assert (submitted["number"], second["number"]) == (1, 2)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"status": "approved"}, "invalid_transition"),
        ({"location": " "}, "validation_failed"),
        ({"tagIds": ["absent"]}, "unknown_reference"),
        ({"scaffoldId": "absent"}, "unknown_reference"),
        ({"workPackId": "WP-00001"}, "unknown_reference"),
    ],
)
async def test_invalid_submission_is_refused(supervisor, fields, expected_code):
    response = await supervisor.put(ENTITY, {**REQUISITION, **fields})

    assert response.json()["code"] == expected_code


async def test_crew_cannot_approve(crew, submitted):
    response = await crew.put(ENTITY, {**submitted, "status": "approved"})

    assert response.status_code == 403


async def test_approval_records_the_approver(supervisor, approved):
    assert approved["decidedBy"] == supervisor.user_id


async def test_rejection_needs_a_reason(supervisor, submitted):
    response = await supervisor.put(ENTITY, {**submitted, "status": "rejected"})

    assert response.json()["code"] == "validation_failed"


async def test_rejection_stores_its_reason(supervisor, submitted):
    rejection = {**submitted, "status": "rejected", "rejectionReason": "No permit"}

    rejected = await supervisor.store(ENTITY, rejection)

    assert rejected["rejectionReason"] == "No permit"


@pytest.mark.parametrize("status", ["in_progress", "complete"])
async def test_approval_cannot_be_skipped(supervisor, submitted, status):
    response = await supervisor.put(ENTITY, {**submitted, "status": status})

    assert response.json()["code"] == "invalid_transition"


async def test_completion_records_its_time(complete):
    assert complete["closedAt"] >= complete["createdAt"]


async def test_closed_requisition_cannot_be_edited(supervisor, complete):
    response = await supervisor.put(ENTITY, {**complete, "purpose": "Other"})

    assert response.json()["code"] == "record_immutable"


async def test_author_cannot_edit_after_approval(crew, approved):
    response = await crew.put(ENTITY, {**approved, "purpose": "A larger job"})

    assert response.status_code == 403


async def test_another_crew_member_cannot_edit(site, submitted):
    other_crew = await site.add_member("crew")

    response = await other_crew.put(ENTITY, {**submitted, "purpose": "Other"})

    assert response.status_code == 403


async def test_second_of_two_concurrent_edits_conflicts(crew, supervisor, submitted):
    first_edit = await supervisor.store(ENTITY, {**submitted, "priority": "urgent"})

    response = await crew.put(ENTITY, {**submitted, "purpose": "Other"})

    assert (response.status_code, response.json()["serverRecord"]) == (409, first_edit)
