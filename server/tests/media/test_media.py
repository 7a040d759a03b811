import pytest

from putlog.media.storage import MAX_MEDIA_BYTES
from tests.support.payloads import SIGNATURE_BYTES, build_assessment, create_media_key


@pytest.fixture
async def key(crew):
    assessment = await crew.store("hazard-assessments", build_assessment(crew))
    return assessment["signatures"][0]["signatureUri"]


async def test_reader_of_the_record_downloads_its_file(crew, office, key):
    await crew.upload(key, SIGNATURE_BYTES)

    assert (await office.get(f"/media/{key}")).content == SIGNATURE_BYTES


async def test_repeated_upload_succeeds(crew, key):
    await crew.upload(key, SIGNATURE_BYTES)

    assert (await crew.upload(key, SIGNATURE_BYTES)).json() == {"key": key}


async def test_uploaded_file_cannot_be_replaced(crew, key):
    await crew.upload(key, SIGNATURE_BYTES)

    assert (await crew.upload(key, SIGNATURE_BYTES + b" ")).status_code == 422


async def test_only_the_author_can_upload(supervisor, key):
    assert (await supervisor.upload(key, SIGNATURE_BYTES)).status_code == 403


async def test_key_that_no_record_names_returns_404(crew):
    assert (await crew.upload(create_media_key(), SIGNATURE_BYTES)).status_code == 404


async def test_content_of_another_type_returns_415(crew, key):
    assert (await crew.upload(key, b"<html>")).status_code == 415


async def test_file_over_the_limit_returns_413(crew, key):
    response = await crew.upload(key, SIGNATURE_BYTES + bytes(MAX_MEDIA_BYTES + 100_000))

    assert response.status_code == 413


async def test_key_with_a_path_returns_422(crew, key):
    assert (await crew.upload(f"../{key}", SIGNATURE_BYTES)).status_code == 422


async def test_another_project_cannot_download(crew, other_site, key):
    await crew.upload(key, SIGNATURE_BYTES)
    outsider = await other_site.add_member("supervisor")

    assert (await outsider.get(f"/media/{key}")).status_code == 404
