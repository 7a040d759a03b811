"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "secret", "example", "placeholder")


class DatabaseSettings(BaseSettings):
    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    signing_secret: SecretStr
    media_directory: Path
    redis_url: str = "redis://localhost:6379"
    smtp_url: SecretStr | None = None
    mail_from: str = "putlog@localhost"
    access_token_ttl_seconds: int = 900
    cors_origins: list[str] = []

    @field_validator("signing_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SIGNING_SECRET must be {MIN_SECRET_LENGTH} or more random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret
