from putlog.people.permissions import Permission
from putlog.records.schemas import RecordRead
from putlog.schemas import Name, RecordId, ShortText, TimeOfDay


class RoleRead(RecordRead):
    name: Name
    permissions: list[Permission]


class CompanyRead(RecordRead):
    name: Name


class ShiftRead(RecordRead):
    name: Name
    start_time: TimeOfDay
    end_time: TimeOfDay


class CrewRead(RecordRead):
    name: Name
    supervisor_id: RecordId | None


class PersonRead(RecordRead):
    name: Name
    employee_number: Name
    job_title: ShortText
    phone: ShortText
    company_id: RecordId | None
    crew_id: RecordId | None
    role_ids: list[RecordId]
    has_login: bool
    is_active: bool
