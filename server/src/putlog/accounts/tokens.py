import hashlib
from datetime import UTC, datetime, timedelta
from functools import cache

from jose import JWTError, jwk, jwt
from jose.backends.base import Key

from putlog.errors import UnauthorizedError
from putlog.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "putlog"


def create_access_token(settings: Settings, session_id: str) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_ttl_seconds)
    claims = {"sub": session_id, "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, settings.signing_secret.get_secret_value(), ALGORITHM)


@cache
def build_verification_key(signing_secret: str) -> Key:
    """Cached, because `jwt.decode` would parse a string key on every request."""
    return jwk.construct(signing_secret, ALGORITHM)


def read_session_id(settings: Settings, access_token: str) -> str:
    try:
        claims = jwt.decode(
            access_token,
            build_verification_key(settings.signing_secret.get_secret_value()),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise UnauthorizedError("invalid_token", f"the access token is invalid: {error}") from error
    return str(claims["sub"])


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
