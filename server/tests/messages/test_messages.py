import pytest

from putlog.people.models import Role
from putlog.requisitions.models import Requisition
from tests.support.yard import add_scaffold

ENTITY = "messages"


@pytest.fixture
async def message(site):
    return {"parentType": "scaffold", "parentId": await add_scaffold(site), "text": "Crane at two"}


async def test_author_is_the_caller(crew, message):
    stored = await crew.store(ENTITY, {**message, "authorId": "someone-else"})

    assert stored["authorId"] == crew.user_id


async def test_message_keeps_the_time_at_which_it_was_written(crew, message):
    stored = await crew.store(ENTITY, {**message, "deviceTime": "2020-03-01T07:00:00Z"})

    assert stored["at"] == "2020-03-01T07:00:00.000Z"


async def test_message_cannot_be_edited(crew, message):
    stored = await crew.store(ENTITY, message)

    response = await crew.put(ENTITY, {**stored, "text": "Crane at three"})

    assert response.json()["code"] == "record_immutable"


async def test_parent_must_exist_with_that_type(crew, message):
    response = await crew.put(ENTITY, {**message, "parentType": "requisition"})

    assert response.json()["code"] == "unknown_reference"


async def test_blank_text_is_refused(crew, message):
    assert (await crew.put(ENTITY, {**message, "text": " \n"})).status_code == 422


async def test_thread_is_hidden_without_permission_to_read_its_parent(site, crew, message):
    requisition = await site.add_record(Requisition, purpose="Access", location="Unit 4")
    await crew.store(ENTITY, message)
    await crew.store(ENTITY, {**message, "parentType": "requisition", "parentId": requisition.id})
    role = await site.add_record(
        Role, name="Visitor", permissions=["messages:read", "scaffolds:read"]
    )
    visitor = await site.add_member(role.id)

    messages = await visitor.list_records(ENTITY)

    assert [stored["parentType"] for stored in messages] == ["scaffold"]
