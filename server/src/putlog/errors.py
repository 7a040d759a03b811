"""Every error response is `{code, detail}`: a stable code and technical text."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from putlog.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    detail: str
    server_record: dict[str, Any] | None = None


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, detail: str, server_record: dict[str, Any] | None = None
    ) -> None:
        super().__init__(detail)
        self.status = status
        self.body = ErrorBody(code=code, detail=detail, server_record=server_record)

    def to_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(exclude_defaults=True), self.status)


class UnauthorizedError(ApiError):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__(401, code, detail)


class ForbiddenError(ApiError):
    def __init__(self, detail: str, code: str = "forbidden") -> None:
        super().__init__(403, code, detail)


class NotFoundError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(404, "not_found", detail)


class RuleError(ApiError):
    """The request is well formed but breaks a state rule."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(422, code, detail)


class CommandError(Exception):
    """The operator's input is invalid. The message is printed, with no traceback."""


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        messages = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return RuleError("validation_failed", "; ".join(messages[:20])).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        response = ApiError(error.status_code, code, error.detail).to_response()
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        detail = f"the database request failed with {type(error).__name__}"
        return ApiError(503, "database_unavailable", detail).to_response()
