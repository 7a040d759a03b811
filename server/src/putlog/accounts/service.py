import secrets
from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import Row, Select, any_, bindparam, delete, func, select
from sqlmodel import and_, col, or_
from sqlmodel import select as select_model
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.caller import Caller
from putlog.accounts.models import Account, LoginSession
from putlog.accounts.schemas import Membership, User
from putlog.accounts.tokens import hash_refresh_token
from putlog.errors import ApiError, UnauthorizedError
from putlog.people.models import Person, Role
from putlog.projects.models import ServerState

MAX_FAILED_LOGINS = 10
LOGIN_LOCKOUT = timedelta(minutes=5)
REFRESH_TOKEN_TTL = timedelta(days=30)

# One row for each role that each caller holds in each project.
CALLER_STATEMENT: Select[*tuple[Any, ...]] = (
    select(
        col(Account.id),
        col(Account.name),
        col(Account.employee_number),
        col(Account.must_change_password),
        col(LoginSession.id).label("session_id"),
        col(LoginSession.device_id),
        select(col(ServerState.sync_epoch)).scalar_subquery().label("sync_epoch"),
        col(Person.project_id),
        col(Person.role_ids),
        col(Role.permissions),
    )
    .select_from(LoginSession)
    .join(Account, and_(Account.id == LoginSession.account_id, Account.is_active))
    .outerjoin(Person, and_(Person.id == Account.id, Person.is_active))
    .outerjoin(
        Role,
        and_(Role.project_id == Person.project_id, func.jsonb_exists(Person.role_ids, Role.id)),
    )
    .where(col(LoginSession.id) == any_(bindparam("session_ids")))
    .order_by(col(Person.project_id))
)


async def count_login_attempt(session: AsyncSession, username: str) -> Account | None:
    """Count the attempt as failed before the password check, so parallel guesses are counted."""
    statement = (
        select_model(Account)
        .where(or_(Account.email == username.lower(), Account.employee_number == username))
        .where(Account.is_active)
        .with_for_update(key_share=True)
    )
    account = (await session.exec(statement)).first()
    if account is None:
        return None
    now = datetime.now(UTC)
    if account.last_failed_login_at and now - account.last_failed_login_at > LOGIN_LOCKOUT:
        account.failed_login_count = 0
    if account.failed_login_count >= MAX_FAILED_LOGINS:
        detail = f"{MAX_FAILED_LOGINS} logins failed; the account is locked for {LOGIN_LOCKOUT}"
        raise ApiError(429, "too_many_attempts", detail)
    account.failed_login_count += 1
    account.last_failed_login_at = now
    return account


async def create_login_session(
    session: AsyncSession, account: Account, device_id: str
) -> tuple[LoginSession, str]:
    """Replace the account's session on `device_id`. Return it with its refresh token."""
    await session.exec(
        delete(LoginSession).where(
            col(LoginSession.account_id) == account.id, col(LoginSession.device_id) == device_id
        )
    )
    refresh_token = secrets.token_urlsafe(32)
    login_session = LoginSession(
        id=str(uuid4()),
        account_id=account.id,
        device_id=device_id,
        refresh_token_hash=hash_refresh_token(refresh_token),
        last_used_at=datetime.now(UTC),
    )
    account.failed_login_count = 0
    session.add(login_session)
    await session.flush()
    return login_session, refresh_token


async def renew_login_session(session: AsyncSession, refresh_token: str) -> LoginSession:
    """Extend the session. The token is not rotated, so it survives a lost response."""
    now = datetime.now(UTC)
    statement = (
        select_model(LoginSession)
        .join(Account)
        .where(
            LoginSession.refresh_token_hash == hash_refresh_token(refresh_token),
            LoginSession.last_used_at > now - REFRESH_TOKEN_TTL,
            Account.is_active,
        )
    )
    login_session = (await session.exec(statement)).first()
    if login_session is None:
        raise UnauthorizedError("invalid_token", "the refresh token is expired or revoked")
    login_session.last_used_at = now
    return login_session


async def revoke_login_session(session: AsyncSession, session_id: str) -> None:
    await session.exec(delete(LoginSession).where(col(LoginSession.id) == session_id))


async def revoke_account_sessions(
    session: AsyncSession, account_id: str, kept_session_id: str = ""
) -> None:
    await session.exec(
        delete(LoginSession).where(
            col(LoginSession.account_id) == account_id, col(LoginSession.id) != kept_session_id
        )
    )


async def load_callers(session: AsyncSession, session_ids: Iterable[str]) -> dict[str, Caller]:
    """Return the callers by session id, in one statement. A revoked session is absent."""
    connection = await session.connection()
    rows_by_session_id = defaultdict(list)
    for row in await connection.execute(CALLER_STATEMENT, {"session_ids": list(session_ids)}):
        rows_by_session_id[row.session_id].append(row)
    return {
        session_id: Caller(build_user(rows), session_id, rows[0].device_id, rows[0].sync_epoch)
        for session_id, rows in rows_by_session_id.items()
    }


def require_caller(callers: Mapping[str, Caller], session_id: str) -> Caller:
    if session_id not in callers:
        raise UnauthorizedError("invalid_token", "the access token's session is revoked")
    return callers[session_id]


async def load_caller(session: AsyncSession, session_id: str) -> Caller:
    return require_caller(await load_callers(session, [session_id]), session_id)


def build_user(rows: list[Row[*tuple[Any, ...]]]) -> User:
    role_ids_by_project = {row.project_id: row.role_ids for row in rows if row.project_id}
    memberships = [
        Membership(
            project_id=project_id,
            role_ids=role_ids,
            permissions=collect_permissions([row for row in rows if row.project_id == project_id]),
        )
        for project_id, role_ids in role_ids_by_project.items()
    ]
    return User(
        id=rows[0].id,
        name=rows[0].name,
        employee_number=rows[0].employee_number,
        must_change_password=rows[0].must_change_password,
        role_ids=sorted({role_id for item in memberships for role_id in item.role_ids}),
        project_ids=list(role_ids_by_project),
        permissions=collect_permissions(rows),
        memberships=memberships,
    )


def collect_permissions(rows: list[Row[*tuple[Any, ...]]]) -> list[str]:
    return sorted({permission for row in rows for permission in row.permissions or []})
