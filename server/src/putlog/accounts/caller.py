"""Who is calling, and what they may do in each project."""

from dataclasses import dataclass

from putlog.accounts.schemas import User
from putlog.errors import ForbiddenError, NotFoundError
from putlog.people.permissions import Permission


@dataclass(frozen=True)
class Member:
    user_id: str
    project_id: str
    permissions: frozenset[Permission]

    def has_permission(self, permission: Permission | None) -> bool:
        return permission is None or permission in self.permissions

    def require_permission(self, permission: Permission | None) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(f"user {self.user_id} lacks permission {permission}")


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: str
    device_id: str
    sync_epoch: str

    @property
    def user_id(self) -> str:
        return self.user.id

    def get_member(self, project_id: str) -> Member:
        """Return the caller's membership. Another project is a 404, as if it did not exist."""
        if self.user.must_change_password:
            raise ForbiddenError(
                "the temporary password must be changed", "password_change_required"
            )
        for membership in self.user.memberships:
            if membership.project_id == project_id:
                return Member(self.user.id, project_id, frozenset(membership.permissions))
        raise NotFoundError(f"project {project_id} does not exist")
