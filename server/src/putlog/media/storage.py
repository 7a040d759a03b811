"""Media files on disk. Keys are validated as `MediaKey`, so they hold no path separator."""

import hashlib
import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO

from putlog.errors import ApiError

MAX_MEDIA_BYTES = 25 * 1024 * 1024


@dataclass(frozen=True)
class MediaType:
    content_type: str
    magic_bytes: bytes


MEDIA_TYPES = {
    ".jpg": MediaType("image/jpeg", b"\xff\xd8\xff"),
    ".png": MediaType("image/png", b"\x89PNG\r\n\x1a\n"),
    ".pdf": MediaType("application/pdf", b"%PDF-"),
    ".sig": MediaType("application/json", b'{"format":"putlog-signature"'),
}


@dataclass(frozen=True)
class MediaDigest:
    sha256: str
    byte_count: int


def get_media_type(key: str) -> MediaType:
    return MEDIA_TYPES[Path(key).suffix]


def get_media_path(media_directory: Path, key: str) -> Path:
    return media_directory / key[:2] / key


def digest_media(key: str, source: BinaryIO) -> MediaDigest:
    """Hash `source`, after checking its size and that its content matches the key's extension."""
    byte_count = source.seek(0, os.SEEK_END)
    if byte_count > MAX_MEDIA_BYTES:
        detail = f"the file has {byte_count} bytes; the limit is {MAX_MEDIA_BYTES}"
        raise ApiError(413, "request_entity_too_large", detail)
    media_type = get_media_type(key)
    source.seek(0)
    if source.read(len(media_type.magic_bytes)) != media_type.magic_bytes:
        raise ApiError(415, "unsupported_media", f"{key} is not {media_type.content_type}")
    source.seek(0)
    return MediaDigest(hashlib.sha256(source.read()).hexdigest(), byte_count)


def write_media(media_directory: Path, key: str, source: BinaryIO) -> None:
    """Write to a temporary file, sync it and rename it, so that no partial file is served."""
    path = get_media_path(media_directory, key)
    path.parent.mkdir(parents=True, exist_ok=True)
    source.seek(0)
    with NamedTemporaryFile(dir=path.parent, suffix=".partial", delete=False) as target:
        shutil.copyfileobj(source, target)
        target.flush()
        os.fsync(target.fileno())
    os.replace(target.name, path)
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)
