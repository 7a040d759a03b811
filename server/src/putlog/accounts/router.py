from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts import service
from putlog.accounts.dependencies import CurrentCaller, CurrentSettings
from putlog.accounts.models import Account
from putlog.accounts.passwords import hash_password, verify_password
from putlog.accounts.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChangeRequest,
    RefreshResponse,
    RefreshTokenRequest,
    User,
)
from putlog.accounts.tokens import create_access_token
from putlog.database import RequestSession
from putlog.errors import ForbiddenError, RuleError, UnauthorizedError

router = APIRouter(prefix="/auth", tags=["auth"])


async def check_credentials(session: AsyncSession, username: str, password: str) -> Account | None:
    account = await service.count_login_attempt(session, username)
    # The commit releases the row lock and the connection before the slow password check.
    await session.commit()
    is_valid = await verify_password(password, account.password_hash if account else None)
    return account if is_valid else None


@router.post("/login")
async def log_in(
    body: LoginRequest, settings: CurrentSettings, session: RequestSession
) -> LoginResponse:
    account = await check_credentials(session, body.username, body.password)
    if account is None:
        raise UnauthorizedError("invalid_credentials", "the username or password is incorrect")

    login_session, refresh_token = await service.create_login_session(
        session, account, body.device_id
    )
    caller = await service.load_caller(session, login_session.id)
    await session.commit()
    return LoginResponse(
        access_token=create_access_token(settings, login_session.id),
        refresh_token=refresh_token,
        user=caller.user,
    )


@router.post("/refresh")
async def refresh_access_token(
    body: RefreshTokenRequest, settings: CurrentSettings, session: RequestSession
) -> RefreshResponse:
    login_session = await service.renew_login_session(session, body.refresh_token)
    await session.commit()
    return RefreshResponse(access_token=create_access_token(settings, login_session.id))


@router.post("/logout", status_code=204)
async def log_out(caller: CurrentCaller, session: RequestSession) -> None:
    await service.revoke_login_session(session, caller.session_id)
    await session.commit()


@router.post("/password")
async def change_password(
    body: PasswordChangeRequest, caller: CurrentCaller, session: RequestSession
) -> User:
    """Set a new password, and revoke the account's tokens on other devices."""
    if body.new_password == body.current_password:
        raise RuleError("validation_failed", "newPassword must differ from currentPassword")
    account = await check_credentials(session, caller.user.employee_number, body.current_password)
    if account is None:
        raise ForbiddenError("currentPassword is incorrect", "invalid_credentials")

    account.password_hash = await hash_password(body.new_password)
    account.must_change_password = False
    account.failed_login_count = 0
    await service.revoke_account_sessions(session, account.id, caller.session_id)
    await session.commit()
    return caller.user.model_copy(update={"must_change_password": False})


@router.get("/me")
async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user
