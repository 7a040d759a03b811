import re
from datetime import UTC, datetime, timedelta

import pytest
from jose import jwt
from pydantic import ValidationError
from sqlalchemy import update

from putlog.accounts.models import LoginSession
from putlog.accounts.passwords import hash_password
from putlog.accounts.service import MAX_FAILED_LOGINS
from putlog.openapi import build_openapi_document
from putlog.settings import Settings
from tests.support.site import create_id

PASSWORD = "a test password"
PUBLIC_PATHS = {"/auth/login", "/auth/refresh", "/health"}
PROTECTED_ROUTES = [
    (method, path)
    for path, operations in build_openapi_document()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.fixture(scope="module")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
async def person(site, password_hash):
    return await site.add_person(password_hash=password_hash)


@pytest.fixture
async def tokens(http, person):
    return (await log_in(http, person.employee_number)).json()


async def log_in(http, username, password=PASSWORD):
    body = {"username": username, "password": password, "deviceId": "phone"}
    return await http.post("/auth/login", json=body)


async def refresh_tokens(http, tokens):
    return await http.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def build_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def test_login_returns_the_user_with_projects_and_permissions(site, tokens):
    assert tokens["user"]["projectIds"] == [site.project_id]
    assert "hazards:write" in tokens["user"]["permissions"]


async def test_login_accepts_an_email_address_in_any_case(http, site, password_hash):
    email = f"{create_id()}@example.test"
    await site.add_person(email=email, password_hash=password_hash)

    assert (await log_in(http, email.upper())).status_code == 200


async def test_incorrect_password_returns_401(http, person):
    assert (await log_in(http, person.employee_number, "incorrect")).status_code == 401


async def test_person_without_a_login_cannot_sign_in(http, site):
    person = await site.add_person()

    assert (await log_in(http, person.employee_number, "")).status_code == 401


async def test_failed_logins_lock_that_account_only(http, site, person, password_hash):
    other_person = await site.add_person(password_hash=password_hash)

    for _ in range(MAX_FAILED_LOGINS):
        await log_in(http, person.employee_number, "incorrect")

    assert (await log_in(http, person.employee_number)).status_code == 429
    assert (await log_in(http, other_person.employee_number)).status_code == 200


async def test_refresh_token_survives_a_lost_response(http, tokens):
    await refresh_tokens(http, tokens)

    assert (await refresh_tokens(http, tokens)).status_code == 200


async def test_refresh_token_expires_30_days_after_last_use(http, site, person, tokens):
    async with site.open_session() as session:
        statement = update(LoginSession).where(LoginSession.account_id == person.id)
        await session.exec(statement.values(last_used_at=datetime.now(UTC) - timedelta(days=31)))
        await session.commit()

    assert (await refresh_tokens(http, tokens)).status_code == 401


async def test_logout_revokes_both_tokens(http, tokens):
    headers = build_headers(tokens["accessToken"])

    await http.post("/auth/logout", headers=headers)

    assert (await http.get("/auth/me", headers=headers)).status_code == 401
    assert (await refresh_tokens(http, tokens)).status_code == 401


async def test_access_token_without_expiry_returns_401(http, settings, tokens):
    claims = jwt.get_unverified_claims(tokens["accessToken"])
    del claims["exp"]
    access_token = jwt.encode(claims, settings.signing_secret.get_secret_value())

    assert (await http.get("/auth/me", headers=build_headers(access_token))).status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_refuses_a_missing_token(http, method, path):
    response = await http.request(method, re.sub(r"\{\w+\}", "any", path))

    assert response.status_code == 401


@pytest.mark.parametrize("secret", ["short", "a" * 40, "change-me-0123456789-abcdefghijklmnop"])
def test_settings_refuse_a_weak_signing_secret(secret):
    with pytest.raises(ValidationError, match="SIGNING_SECRET"):
        Settings(database_url="postgresql://", media_directory="media", signing_secret=secret)
