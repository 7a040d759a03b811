import hashlib
from datetime import UTC, datetime, timedelta

from jose import JWTError, jwt

from putlog.errors import UnauthorizedError
from putlog.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "putlog"


def create_access_token(settings: Settings, session_id: str) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_ttl_seconds)
    claims = {"sub": session_id, "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, settings.signing_secret.get_secret_value(), ALGORITHM)


def read_session_id(settings: Settings, access_token: str) -> str:
    try:
        claims = jwt.decode(
            access_token,
            settings.signing_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError("invalid_token", f"the access token is invalid: {error}") from error
    return str(claims["sub"])


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
