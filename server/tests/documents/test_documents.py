from datetime import UTC, date, datetime

import pytest

from putlog.documents.models import Document
from tests.support.payloads import create_media_key

SIGNATURES = "document-signatures"
FILE_KEY = "00000000-0000-4000-8000-000000000000.pdf"
TALK = {
    "kind": "toolbox",
    "title": "Dropped objects",
    "date": "2027-01-11",
    "notes": "",
    "attendeeIds": [],
    "attachedDocumentId": None,
}


def build_signature(document_id, signer):
    return {
        "documentId": document_id,
        "userId": signer.user_id,
        "at": "2026-01-11T07:00:00.000Z",
        "signatureUri": create_media_key(),
    }


@pytest.fixture
async def talk(supervisor, crew):
    return await supervisor.store("documents", {**TALK, "attendeeIds": [crew.user_id]})


async def test_phone_cannot_create_an_hse_document(supervisor):
    response = await supervisor.put("documents", {**TALK, "kind": "hse"})

    assert response.json()["code"] == "validation_failed"


async def test_attendee_must_be_on_the_project(supervisor):
    response = await supervisor.put("documents", {**TALK, "attendeeIds": ["unknown"]})

    assert response.json()["code"] == "unknown_reference"


async def test_talk_cannot_be_rewritten(supervisor, talk):
    response = await supervisor.put("documents", {**talk, "notes": "Other content"})

    assert response.json()["code"] == "record_immutable"


async def test_two_phones_record_one_person_without_conflict(supervisor, crew, talk):
    await supervisor.store(SIGNATURES, build_signature(talk["id"], crew))
    await crew.store(SIGNATURES, build_signature(talk["id"], crew))

    collector_ids = [record["createdBy"] for record in await crew.list_records(SIGNATURES)]

    assert collector_ids == [supervisor.user_id, crew.user_id]


async def test_crew_cannot_sign_for_another_person(supervisor, crew, talk):
    response = await crew.put(SIGNATURES, build_signature(talk["id"], supervisor))

    assert response.status_code == 403


async def test_signature_needs_a_document(crew):
    response = await crew.put(SIGNATURES, build_signature("unknown", crew))

    assert response.json()["code"] == "unknown_reference"


@pytest.mark.parametrize(("file_key", "expected_count"), [(FILE_KEY, 1), (None, 0)])
async def test_first_pull_keeps_old_signatures_only_of_documents_with_files(
    site, crew, file_key, expected_count
):
    document = await site.add_record(
        Document,
        kind="hse" if file_key else "toolbox",
        title="Rescue plan",
        date=date(2020, 1, 6),
        created_at=datetime(2020, 1, 6, tzinfo=UTC),
        file_key=file_key,
    )
    await crew.store(SIGNATURES, build_signature(document.id, crew))

    assert len(await crew.list_records(SIGNATURES, recent=True)) == expected_count
