import csv
import re

import pypdfium2
import pytest
import zxingcpp

from putlog.scaffolds.models import Scaffold
from putlog.tags.models import Tag
from putlog.work_packs.models import WorkPack
from tests.support.command import run_command
from tests.support.payloads import SIGNATURE_BYTES, build_assessment


def decode_first_page(path):
    image = pypdfium2.PdfDocument(path)[0].render(scale=3).to_pil()
    return [barcode.text for barcode in zxingcpp.read_barcodes(image)]


@pytest.fixture
async def temporary_login(settings, site, http):
    """The password, and the request headers, of a person who has just signed in with it."""
    person = await site.add_person()
    result = await run_command(settings, "person", "issue-login", person.employee_number)
    password = re.search(r"temporary password (\S+)", result.output)[1]
    body = {"username": person.employee_number, "password": password, "deviceId": "phone"}
    login = (await http.post("/auth/login", json=body)).json()
    return password, {"Authorization": f"Bearer {login['accessToken']}"}


async def test_temporary_password_reads_no_records(site, http, temporary_login):
    _, headers = temporary_login

    response = await http.get("/tags", params={"projectId": site.project_id}, headers=headers)

    assert response.json()["code"] == "password_change_required"


async def test_password_change_needs_the_current_password(http, temporary_login):
    _, headers = temporary_login
    body = {"currentPassword": "incorrect", "newPassword": "a password of my own"}

    response = await http.post("/auth/password", json=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "invalid_credentials")


@pytest.mark.parametrize("command", ["deactivate", "reset-password"])
async def test_command_revokes_tokens_at_once(settings, crew, command):
    await run_command(settings, "person", command, crew.user_id)

    assert (await crew.get("/auth/me")).status_code == 401


async def test_new_roles_apply_to_an_existing_token(run_in_project, crew):
    await run_in_project("person", "set-roles", crew.user_id, "Supervisor")

    assert (await crew.get("/timesheets")).status_code == 200


async def test_removed_person_loses_the_project(run_in_project, crew):
    await run_in_project("person", "remove", crew.user_id)

    assert (await crew.get("/tags")).status_code == 404


async def test_project_update_reaches_phones_and_the_audit_table(settings, site, crew):
    path = f"/projects/{site.project_id}/revisions"
    revision_before = (await crew.get(path)).json()["revisions"]["projects"]

    await run_command(settings, "project", "update", site.project_id, "--auto-sign-out")

    assert (await crew.get(path)).json()["revisions"]["projects"] > revision_before
    assert (await crew.list_records("projects"))[0]["autoSignOut"] is True


async def test_shift_with_the_same_name_is_changed(settings, site, crew):
    for definition in ("Days=07:00-17:00", "days=06:00-16:00"):
        await run_command(settings, "project", "update", site.project_id, "--shift", definition)

    assert [shift["startTime"] for shift in await crew.list_records("shifts")] == ["06:00"]


async def test_unknown_time_zone_is_refused(settings, site):
    result = await run_command(
        settings, "project", "update", site.project_id, "--time-zone", "Mars"
    )

    assert "not an IANA time zone" in result.error


async def test_printed_label_decodes_to_its_tag_code(site, run_in_project, tmp_path):
    scaffold = await site.add_record(
        Scaffold, name="E-101", lat=0, lng=0, height_m=1, length_m=1, width_m=1
    )
    await site.add_record(
        Tag, code="T-1042", scaffold_id=scaffold.id, colour="green", expires_at="2027-01-01"
    )

    await run_in_project("print-labels", tmp_path / "labels.pdf")

    assert decode_first_page(tmp_path / "labels.pdf") == ["T-1042"]


async def test_printed_badge_decodes_to_its_person_link(run_in_project, crew, tmp_path):
    await run_in_project("print-badges", tmp_path / "badges.pdf")

    assert decode_first_page(tmp_path / "badges.pdf") == [f"putlog://personDetail/{crew.user_id}"]


async def test_exported_text_cannot_become_a_formula(site, run_in_project, tmp_path):
    await site.add_record(WorkPack, number=1, scope="=SUM(A1)")

    await run_in_project("export", tmp_path)

    (row,) = csv.DictReader((tmp_path / "work-packs.csv").read_text("utf-8-sig").splitlines())
    assert row["scope"] == "'=SUM(A1)"


async def test_export_includes_uploaded_media(run_in_project, crew, tmp_path):
    assessment = await crew.store("hazard-assessments", build_assessment(crew))
    key = assessment["signatures"][0]["signatureUri"]
    await crew.upload(key, SIGNATURE_BYTES)

    await run_in_project("export", tmp_path)

    assert (tmp_path / "media" / key).read_bytes() == SIGNATURE_BYTES
