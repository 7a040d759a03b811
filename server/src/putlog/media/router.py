from fastapi import APIRouter, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from putlog.accounts.dependencies import CurrentCaller, CurrentSettings
from putlog.database import RequestSession
from putlog.errors import ForbiddenError, NotFoundError, RuleError
from putlog.media.service import get_media_file, store_media
from putlog.media.storage import get_media_path, get_media_type
from putlog.records.reading import get_readable_record
from putlog.registry import get_entity
from putlog.schemas import ApiModel, MediaKey

router = APIRouter(prefix="/media", tags=["media"])

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["key", "file"],
    "properties": {"key": {"type": "string"}, "file": {"type": "string", "format": "binary"}},
}


class MediaUpload(ApiModel):
    key: MediaKey


@router.post(
    "",
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
        }
    },
)
async def upload_media(
    request: Request, caller: CurrentCaller, settings: CurrentSettings, session: RequestSession
) -> MediaUpload:
    """Store the file for a key that one of the caller's records names."""
    # The form is parsed here, after authentication, and with the database connection released:
    # a declared form parameter would be read first, and a slow upload would hold a connection.
    await session.rollback()
    async with request.form(max_files=1, max_fields=1) as form:
        try:
            upload = MediaUpload.model_validate({"key": form.get("key")})
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise RuleError("validation_failed", "the form has no file part named 'file'")

        media_file = await get_media_file(session, upload.key, lock=True)
        caller.get_member(media_file.project_id)
        if media_file.author_id != caller.user_id:
            raise ForbiddenError(f"media key {upload.key} belongs to another user's record")
        await store_media(settings.media_directory, media_file, file.file)
    await session.commit()
    return upload


@router.get("/{key}", response_class=FileResponse)
async def download_media(
    key: MediaKey, caller: CurrentCaller, settings: CurrentSettings, session: RequestSession
) -> FileResponse:
    media_file = await get_media_file(session, key)
    member = caller.get_member(media_file.project_id)
    await get_readable_record(session, get_entity(media_file.entity), member, media_file.record_id)
    if media_file.sha256 is None:
        raise NotFoundError(f"media key {key} has not been uploaded")
    return FileResponse(
        get_media_path(settings.media_directory, key),
        media_type=get_media_type(key).content_type,
        # The explicit encoding keeps the file out of gzip, so Content-Length is its size.
        headers={"X-Content-Type-Options": "nosniff", "Content-Encoding": "identity"},
    )
