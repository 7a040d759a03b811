"""`resource:action` permissions, and the roles that a new project starts with."""

from dataclasses import dataclass
from enum import StrEnum


class Permission(StrEnum):
    ATTENDANCE_SELF = "attendance:self"
    ATTENDANCE_READ = "attendance:read"
    ATTENDANCE_MANAGE = "attendance:manage"
    COMPETENCIES_READ = "competencies:read"
    COMPETENCIES_EVALUATE = "competencies:evaluate"
    DOCUMENTS_READ = "documents:read"
    DOCUMENTS_SIGN = "documents:sign"
    DOCUMENTS_WRITE = "documents:write"
    HAZARDS_READ = "hazards:read"
    HAZARDS_WRITE = "hazards:write"
    HAZARDS_REVIEW = "hazards:review"
    INSPECTIONS_READ = "inspections:read"
    INSPECTIONS_WRITE = "inspections:write"
    INVENTORY_READ = "inventory:read"
    INVENTORY_WRITE = "inventory:write"
    LEASES_READ = "leases:read"
    LEASES_WRITE = "leases:write"
    MESSAGES_READ = "messages:read"
    MESSAGES_WRITE = "messages:write"
    MUSTERS_READ = "musters:read"
    MUSTERS_CALL = "musters:call"
    MUSTERS_ROLL_CALL = "musters:roll_call"
    PEOPLE_READ = "people:read"
    PROGRESS_REPORTS_READ = "progress_reports:read"
    PROGRESS_REPORTS_WRITE = "progress_reports:write"
    REQUISITIONS_READ = "requisitions:read"
    REQUISITIONS_WRITE = "requisitions:write"
    REQUISITIONS_APPROVE = "requisitions:approve"
    SCAFFOLDS_READ = "scaffolds:read"
    SCAFFOLDS_WRITE = "scaffolds:write"
    TAGS_READ = "tags:read"
    TAGS_MANAGE = "tags:manage"
    TIMESHEETS_READ = "timesheets:read"
    TIMESHEETS_WRITE = "timesheets:write"
    TIMESHEETS_EXPORT = "timesheets:export"
    WORK_PACKS_READ = "work_packs:read"
    WORK_PACKS_WRITE = "work_packs:write"


@dataclass(frozen=True)
class DefaultRole:
    id: str
    name: str
    permissions: set[Permission]


CREW_PERMISSIONS = {
    Permission.ATTENDANCE_SELF,
    Permission.DOCUMENTS_READ,
    Permission.DOCUMENTS_SIGN,
    Permission.HAZARDS_READ,
    Permission.HAZARDS_WRITE,
    Permission.INSPECTIONS_READ,
    Permission.INSPECTIONS_WRITE,
    Permission.INVENTORY_READ,
    Permission.MESSAGES_READ,
    Permission.MESSAGES_WRITE,
    Permission.PROGRESS_REPORTS_READ,
    Permission.PROGRESS_REPORTS_WRITE,
    Permission.REQUISITIONS_READ,
    Permission.REQUISITIONS_WRITE,
    Permission.SCAFFOLDS_READ,
    Permission.TAGS_READ,
    Permission.WORK_PACKS_READ,
}
READ_PERMISSIONS = {permission for permission in Permission if permission.endswith(":read")}
# Owners and office staff sign in when they visit the site, so that a muster counts them.
OFFICE_PERMISSIONS = READ_PERMISSIONS | {
    Permission.ATTENDANCE_SELF,
    Permission.DOCUMENTS_SIGN,
    Permission.TIMESHEETS_EXPORT,
}

DEFAULT_ROLES = (
    DefaultRole("crew", "Crew", CREW_PERMISSIONS),
    DefaultRole("supervisor", "Supervisor", set(Permission)),
    DefaultRole("owner", "Project owner", OFFICE_PERMISSIONS),
    DefaultRole("office", "Office", OFFICE_PERMISSIONS),
)
