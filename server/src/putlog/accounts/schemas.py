from pydantic import Field

from putlog.people.permissions import Permission
from putlog.schemas import ApiModel, Name, RecordId, ShortText

MIN_PASSWORD_LENGTH = 10


class LoginRequest(ApiModel):
    username: Name
    password: ShortText
    device_id: RecordId


class RefreshTokenRequest(ApiModel):
    refresh_token: ShortText


class PasswordChangeRequest(ApiModel):
    current_password: ShortText
    new_password: ShortText = Field(min_length=MIN_PASSWORD_LENGTH)


class Membership(ApiModel):
    project_id: str
    role_ids: list[str]
    permissions: list[Permission]


class User(ApiModel):
    """`roleIds` and `permissions` span all projects; `memberships` has them for each project."""

    id: str
    name: str
    employee_number: str
    must_change_password: bool
    role_ids: list[str]
    project_ids: list[str]
    permissions: list[Permission]
    memberships: list[Membership]


class LoginResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: User


class RefreshResponse(ApiModel):
    access_token: str
