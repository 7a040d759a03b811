"""Every role against every route. The tables restate docs/roles.md, not the server's own rules."""

import pytest

from putlog.openapi import build_openapi_document
from tests.support.payloads import SIGNATURE_BYTES, build_assessment
from tests.support.site import create_id, create_site
from tests.support.valid_writes import add_references, build_valid_writes

EVERYONE = {"crew", "supervisor", "owner", "office"}
FIELD_STAFF = {"crew", "supervisor"}
NOT_CREW = {"supervisor", "owner", "office"}
SUPERVISOR = {"supervisor"}

# By entity: who reads it, and who creates the record in `build_valid_writes`.
ACCESS = {
    "assets": (EVERYONE, SUPERVISOR),
    "attendance-records": (EVERYONE, EVERYONE),
    "checklist-templates": (EVERYONE, None),
    "companies": (EVERYONE, None),
    "competency-evaluations": (EVERYONE, SUPERVISOR),
    "competency-templates": (EVERYONE, None),
    "crews": (EVERYONE, None),
    "document-signatures": (EVERYONE, EVERYONE),
    "documents": (EVERYONE, SUPERVISOR),
    "hazard-assessments": (EVERYONE, FIELD_STAFF),
    "inspections": (EVERYONE, FIELD_STAFF),
    "inventory-items": (EVERYONE, None),
    "inventory-movements": (EVERYONE, SUPERVISOR),
    "leases": (NOT_CREW, SUPERVISOR),
    "messages": (EVERYONE, FIELD_STAFF),
    "muster-check-ins": (EVERYONE, EVERYONE),
    "muster-points": (EVERYONE, None),
    "muster-rosters": (NOT_CREW, None),
    "musters": (EVERYONE, SUPERVISOR),
    "people": (EVERYONE, None),
    "progress-reports": (EVERYONE, FIELD_STAFF),
    "requisitions": (EVERYONE, FIELD_STAFF),
    "roles": (EVERYONE, None),
    "scaffold-balances": (EVERYONE, None),
    "scaffolds": (EVERYONE, SUPERVISOR),
    "shifts": (EVERYONE, None),
    "tag-status-changes": (EVERYONE, SUPERVISOR),
    "tags": (EVERYONE, SUPERVISOR),
    "timesheets": (NOT_CREW, SUPERVISOR),
    "work-packs": (EVERYONE, SUPERVISOR),
}
WRITERS = {entity: writers for entity, (_, writers) in ACCESS.items() if writers}
# No role is involved in these; tests/accounts covers them.
ACCOUNT_PATHS = {"/health", "/auth/login", "/auth/refresh", "/auth/logout", "/auth/password"}
OTHER_PATHS = {
    "/auth/me",
    "/projects",
    "/projects/{id}/revisions",
    "/audit-entries",
    "/writes",
    "/media",
    "/media/{key}",
    "/musters/{id}/checkins",
    "/projects/{id}/checkins",
}


@pytest.fixture(scope="module", params=sorted(EVERYONE))
def role(request):
    return request.param


@pytest.fixture(scope="module")
async def role_site(app, http, role):
    return await create_site(app, http)


@pytest.fixture(scope="module")
async def phone(role_site, role):
    return await role_site.add_member(role)


@pytest.fixture(scope="module")
async def colleague_id(role_site):
    return await add_references(role_site)


def test_tables_cover_every_route():
    paths = build_openapi_document()["paths"]
    entity_paths = {f"/{entity}{suffix}" for entity in ACCESS for suffix in ("", "/{id}")}

    assert paths.keys() == entity_paths | ACCOUNT_PATHS | OTHER_PATHS
    assert {path for path in paths if "put" in paths[path]} == {
        f"/{name}/{{id}}" for name in WRITERS
    }


@pytest.mark.parametrize("entity", ACCESS)
async def test_read_routes(phone, role, entity):
    responses = [
        await phone.get(f"/{entity}"),
        await phone.get(f"/{entity}/absent"),
        await phone.get("/audit-entries", entity=entity, recordId="absent"),
    ]

    expected_statuses = [200, 404, 404] if role in ACCESS[entity][0] else [403] * 3
    assert [response.status_code for response in responses] == expected_statuses


@pytest.mark.parametrize("entity", WRITERS)
async def test_put_route(phone, role, colleague_id, entity):
    response = await phone.put(entity, build_valid_writes(phone, colleague_id)[entity])

    assert response.status_code == (200 if role in WRITERS[entity] else 403), response.text


async def test_batch_route(site, role):
    phone = await site.add_member(role)
    records = build_valid_writes(phone, await add_references(site))
    writes = [
        {
            "idempotencyKey": entity,
            "entity": entity,
            "id": record.get("id", create_id()),
            "body": {"projectId": site.project_id, **record},
        }
        for entity, record in records.items()
    ]

    response = await phone.send("POST", "/writes", json={"writes": writes})

    statuses = {result["idempotencyKey"]: result["status"] for result in response.json()["results"]}
    assert statuses == {entity: 200 if role in roles else 403 for entity, roles in WRITERS.items()}


@pytest.mark.parametrize("path", ["/auth/me", "/projects", "/projects/{id}/revisions"])
async def test_member_route(phone, path):
    assert (await phone.get(path.format(id=phone.project_id))).status_code == 200


@pytest.mark.parametrize("path", ["/musters/muster/checkins", "/projects/{id}/checkins"])
@pytest.mark.parametrize(("is_own", "roles"), [(True, EVERYONE), (False, SUPERVISOR)])
async def test_check_in_route(phone, role, colleague_id, path, is_own, roles):
    body = {
        **build_valid_writes(phone, colleague_id)["muster-check-ins"],
        "id": create_id(),
        "projectId": phone.project_id,
        "musterId": "muster" if path.startswith("/musters") else None,
        "userId": phone.user_id if is_own else colleague_id,
    }

    response = await phone.send("POST", path.format(id=phone.project_id), json=body)

    assert response.status_code == (200 if role in roles else 403)


async def test_media_routes_let_each_role_read_but_not_replace_a_file(role_site, phone):
    author = await role_site.add_member("crew")
    assessment = await author.store("hazard-assessments", build_assessment(author))
    key = assessment["signatures"][0]["signatureUri"]
    await author.upload(key, SIGNATURE_BYTES)

    responses = [await phone.get(f"/media/{key}"), await phone.upload(key, SIGNATURE_BYTES)]

    assert [response.status_code for response in responses] == [200, 403]
