import pytest

from putlog.competencies.models import CompetencyTemplate
from tests.support.payloads import create_media_key

ENTITY = "competency-evaluations"


@pytest.fixture(autouse=True)
async def template(site):
    return await site.add_record(
        CompetencyTemplate, id="ringlock", name="Ringlock", criteria=["Base"], validity_months=24
    )


def build_evaluation(user_id, **fields):
    return {
        "userId": user_id,
        "templateId": "ringlock",
        "answers": [{"criterion": "Base", "result": "pass"}],
        "result": "pass",
        "at": "2026-01-11T07:00:00.000Z",
        "expiresAt": "2028-01-11",
        "note": "",
        "signatureUri": create_media_key(),
        **fields,
    }


async def test_evaluator_is_the_caller(crew, supervisor):
    stored = await supervisor.store(ENTITY, build_evaluation(crew.user_id, evaluatorId="other"))

    assert stored["evaluatorId"] == supervisor.user_id


async def test_nobody_evaluates_themselves(supervisor):
    response = await supervisor.put(ENTITY, build_evaluation(supervisor.user_id))

    assert (response.status_code, response.json()["code"]) == (403, "self_evaluation")


async def test_crew_member_cannot_evaluate(crew, supervisor):
    assert (await crew.put(ENTITY, build_evaluation(supervisor.user_id))).status_code == 403


@pytest.mark.parametrize(
    "fields",
    [
        {"answers": [{"criterion": "Base", "result": "fail"}]},
        {"answers": []},
        {"expiresAt": None},
        {"result": "fail"},
        {"templateId": "unknown"},
    ],
)
async def test_inconsistent_evaluation_is_refused(crew, supervisor, fields):
    response = await supervisor.put(ENTITY, build_evaluation(crew.user_id, **fields))

    assert response.status_code == 422


async def test_signed_evaluation_cannot_be_changed(crew, supervisor):
    stored = await supervisor.store(ENTITY, build_evaluation(crew.user_id))

    response = await supervisor.put(ENTITY, {**stored, "expiresAt": "2030-01-01"})

    assert response.json()["code"] == "record_immutable"


async def test_crew_member_reads_only_their_own_evaluations(crew, supervisor, office):
    own = await supervisor.store(ENTITY, build_evaluation(crew.user_id))
    await supervisor.store(ENTITY, build_evaluation(office.user_id))

    assert await crew.list_records(ENTITY) == [own]
