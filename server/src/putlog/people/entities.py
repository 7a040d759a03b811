"""Reference records. Every member reads them, because every form names people."""

from putlog.people.models import Company, Crew, Person, Role, Shift
from putlog.people.schemas import CompanyRead, CrewRead, PersonRead, RoleRead, ShiftRead
from putlog.records.entity import AnyEntity, Entity


class RoleEntity(Entity[Role]):
    table = Role
    read_schema = RoleRead


class CompanyEntity(Entity[Company]):
    table = Company
    read_schema = CompanyRead


class ShiftEntity(Entity[Shift]):
    table = Shift
    read_schema = ShiftRead


class CrewEntity(Entity[Crew]):
    table = Crew
    read_schema = CrewRead


class PersonEntity(Entity[Person]):
    table = Person
    read_schema = PersonRead


ENTITIES: list[AnyEntity] = [
    RoleEntity(),
    CompanyEntity(),
    ShiftEntity(),
    CrewEntity(),
    PersonEntity(),
]
