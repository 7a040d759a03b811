from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import HTTPConnection

from putlog.accounts.caller import Caller
from putlog.accounts.service import load_caller
from putlog.accounts.tokens import read_session_id
from putlog.database import RequestSession
from putlog.errors import UnauthorizedError
from putlog.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def read_bearer_session_id(
    settings: Settings, credentials: HTTPAuthorizationCredentials | None
) -> str:
    if credentials is None:
        raise UnauthorizedError("missing_token", "the Authorization header has no bearer token")
    return read_session_id(settings, credentials.credentials)


async def get_caller(
    request: Request,
    credentials: BearerCredentials,
    settings: CurrentSettings,
    session: RequestSession,
) -> Caller:
    caller = await load_caller(session, read_bearer_session_id(settings, credentials))
    request.state.sync_epoch = caller.sync_epoch
    request.state.user_id = caller.user_id
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]
