import pytest

from tests.support.payloads import build_assessment, create_media_key

ENTITY = "hazard-assessments"
SIGN_OFF = {"isAreaClear": True, "isPermitClosed": True, "hasRemainingHazards": False, "note": ""}


def build_sign_off(assessment):
    sign_off = {**SIGN_OFF, "signatureUri": create_media_key()}
    return {**assessment, "status": "closed", "signOff": sign_off}


@pytest.fixture
async def submitted(crew):
    return await crew.store(ENTITY, build_assessment(crew))


@pytest.fixture
async def under_review(supervisor, submitted):
    return await supervisor.store(ENTITY, {**submitted, "status": "under_review"})


@pytest.fixture
async def approved(supervisor, under_review):
    return await supervisor.store(ENTITY, {**under_review, "status": "approved"})


async def test_new_assessment_cannot_start_approved(crew):
    response = await crew.put(ENTITY, build_assessment(crew, status="approved"))

    assert response.json()["code"] == "invalid_transition"


async def test_approval_records_the_reviewer(supervisor, approved):
    assert approved["reviewerId"] == supervisor.user_id


async def test_crew_cannot_review(site, submitted):
    other_crew = await site.add_member("crew")

    response = await other_crew.put(ENTITY, {**submitted, "status": "under_review"})

    assert response.status_code == 403


async def test_supervisor_cannot_review_own_assessment(supervisor):
    own = await supervisor.store(ENTITY, build_assessment(supervisor))

    response = await supervisor.put(ENTITY, {**own, "status": "under_review"})

    assert response.json()["code"] == "self_review"


async def test_revision_request_needs_a_comment(supervisor, under_review):
    response = await supervisor.put(ENTITY, {**under_review, "status": "revision_requested"})

    assert response.status_code == 422


async def test_signed_content_cannot_be_rewritten(supervisor, submitted):
    response = await supervisor.put(ENTITY, {**submitted, "status": "under_review", "task": "New"})

    assert response.json()["code"] == "record_immutable"


async def test_unapproved_assessment_cannot_be_signed_off(crew, submitted):
    response = await crew.put(ENTITY, build_sign_off(submitted))

    assert response.json()["code"] == "invalid_transition"


async def test_sign_off_closes_an_approved_assessment(crew, approved):
    closed = await crew.store(ENTITY, build_sign_off(approved))

    assert (closed["status"], closed["signedOffBy"]) == ("closed", crew.user_id)


async def test_another_crew_cannot_sign_off(site, approved):
    other_crew = await site.add_member("crew")

    response = await other_crew.put(ENTITY, build_sign_off(approved))

    assert response.status_code == 403


async def test_revision_is_the_next_version_and_supersedes_its_parent(crew, submitted):
    revision = await crew.store(ENTITY, build_assessment(crew, parentId=submitted["id"]))

    parent = (await crew.get(f"/{ENTITY}/{submitted['id']}")).json()
    assert (revision["version"], parent["supersededById"]) == (2, revision["id"])
