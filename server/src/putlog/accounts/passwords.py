"""Argon2 password hashing, run off the event loop."""

from anyio import to_thread
from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that usernames cannot be probed."""
    return await to_thread.run_sync(password_context.verify, password, password_hash)
