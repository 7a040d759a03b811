from datetime import datetime

from sqlmodel import Field, SQLModel


class Account(SQLModel, table=True):
    """One person across all projects. Without a `password_hash` they have no login."""

    __tablename__ = "accounts"

    id: str = Field(primary_key=True)
    name: str
    employee_number: str = Field(unique=True)
    # Stored in lower case.
    email: str | None = Field(default=None, unique=True)
    password_hash: str | None = None
    must_change_password: bool = False
    is_active: bool = True
    failed_login_count: int = 0
    last_failed_login_at: datetime | None = None


class LoginSession(SQLModel, table=True):
    """One sign-in on one device. Deleting the row revokes its refresh and access tokens."""

    __tablename__ = "login_sessions"

    id: str = Field(primary_key=True)
    account_id: str = Field(foreign_key="accounts.id", index=True)
    device_id: str
    refresh_token_hash: str = Field(unique=True)
    last_used_at: datetime
