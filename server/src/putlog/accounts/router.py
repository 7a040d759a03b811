from fastapi import APIRouter

from putlog.accounts import service
from putlog.accounts.dependencies import CurrentCaller, CurrentSettings
from putlog.accounts.passwords import verify_password
from putlog.accounts.schemas import (
    LoginRequest,
    LoginResponse,
    RefreshResponse,
    RefreshTokenRequest,
    User,
)
from putlog.accounts.tokens import create_access_token
from putlog.database import RequestSession
from putlog.errors import UnauthorizedError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    body: LoginRequest, settings: CurrentSettings, session: RequestSession
) -> LoginResponse:
    account = await service.count_login_attempt(session, body.username)
    # The commit releases the row lock and the connection before the slow password check.
    await session.commit()
    is_valid = await verify_password(body.password, account.password_hash if account else None)
    if account is None or not is_valid:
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


@router.get("/me")
async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user
