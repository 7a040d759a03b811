import json
from itertools import product
from random import Random

from sqlmodel.ext.asyncio.session import AsyncSession

from putlog.accounts.models import Account
from putlog.accounts.passwords import hash_password
from putlog.people.models import Company, Crew, Person, Shift
from seed.site import DEV_DIRECTORY, DemoSite

PERSON_COUNT = 240
CREW_COUNT = 14
SMALL_PROJECT_EMPLOYEE_NUMBERS = {"40117", "40204", "40205", "40206", "40207", "40001"}

# Account ids are "user-<employee number>". The first supervisors lead the first crews.
PRIYA, LUIS, DALE, AMAR = "user-40117", "user-40102", "user-40203", "user-40204"
SUPERVISORS = [("40117", "Priya Nair"), ("40102", "Luis Ortega"), ("40131", "Tanya Bear")]
OFFICE_STAFF = [
    ("40001", "Helen Marsh", "helen.marsh@eastbank.example", "owner"),
    ("40002", "Omar Farouk", "omar.farouk@northline.example", "office"),
]
NAMED_CREW = """Dale McKinnon, Amar Singh, Josée Lavoie, Tom Okafor, Kofi Boateng, Maria Santos,
Dev Patel, Sam Whitford, Sam Delgado, Sean O'Brien, Siobhan Kelly, Łukasz Wiśniewski,
Nguyễn Văn Minh, Jesús Ramírez, Bartholomew Featherstonehaugh-Adeyemi"""
FIRST_NAMES = """Aaron, Aisha, Blake, Callum, Chantelle, Colin, Craig, Darren, Duc, Elena, Felix,
Grace, Hamish, Igor, Imran, Jarrah, Keira, Lachlan, Malia, Mohammed, Nikos, Oscar, Pita, Rhys,
Robert, Sione, Steven, Tariq, Wayne, William, Yusuf, Zoe"""
LAST_NAMES = """Abbott, Brandt, Cardinal, Dunmore, Eriksen, Fisk, Gallagher, Haddad, Ibarra, Jansen,
Kowalski, Lindqvist, Mwangi, Novak, Osei, Petrenko, Quinlan, Roy, Stubbs, Tran, Underhill, Vella,
Walker, Yamada, Zammit, Taufa, Rossi, Pham"""
JOB_TITLES = ["Scaffolder", "Scaffolder", "Advanced scaffolder", "Labourer", "Apprentice"]


def split_names(text: str) -> list[str]:
    return [name.strip() for name in text.split(",")]


def list_staff() -> list[tuple[str, str, str | None, str]]:
    """Return each person's employee number, name, email address and role."""
    names = [" ".join(pair) for pair in product(split_names(FIRST_NAMES), split_names(LAST_NAMES))]
    Random(1).shuffle(names)
    supervisors = SUPERVISORS + [
        (str(40140 + index), names.pop()) for index in range(CREW_COUNT - len(SUPERVISORS))
    ]
    crew_names = (split_names(NAMED_CREW) + names)[: PERSON_COUNT - CREW_COUNT - len(OFFICE_STAFF)]
    return [
        *((number, name, None, "supervisor") for number, name in supervisors),
        *((str(40203 + index), name, None, "crew") for index, name in enumerate(crew_names)),
        *OFFICE_STAFF,
    ]


async def seed_accounts(session: AsyncSession) -> None:
    logins = json.loads((DEV_DIRECTORY / "logins.json").read_text())
    passwords = {login["username"]: login["password"] for login in logins}
    for number, name, email, _ in list_staff():
        password = passwords.get(email or number)
        password_hash = await hash_password(password) if password else None
        session.add(
            Account(
                id=f"user-{number}",
                name=name,
                employee_number=number,
                email=email,
                password_hash=password_hash,
            )
        )
    await session.flush()


async def seed_people(site: DemoSite) -> None:
    """The refinery has two companies and two shifts; the small project has one and none."""
    project_id = site.project_id
    staff = [
        entry
        for entry in list_staff()
        if site.is_main or entry[0] in SMALL_PROJECT_EMPLOYEE_NUMBERS
    ]
    crews = [
        Crew(
            project_id=project_id,
            id=f"crew-{index + 1}",
            name=f"{name}'s crew",
            supervisor_id=f"user-{number}",
        )
        for index, (number, name, _, role) in enumerate(staff)
        if role == "supervisor"
    ]
    await site.writer.save(Company(project_id=project_id, id="northline", name="Northline Access"))
    await site.writer.save_all(crews)
    if site.is_main:
        await site.writer.save(Company(project_id=project_id, id="apex", name="Apex Industrial"))
        for name, start_time, end_time in (
            ("Days", "07:00", "17:00"),
            ("Nights", "19:00", "05:00"),
        ):
            await site.writer.save(
                Shift(
                    project_id=project_id,
                    id=name.lower(),
                    name=name,
                    start_time=start_time,
                    end_time=end_time,
                )
            )

    crew_size = -(-(len(staff) - len(crews)) // len(crews))
    for index, (number, name, _, role) in enumerate(staff):
        crew_index = index if role == "supervisor" else (index - len(crews)) // crew_size
        account = await site.writer.session.get_one(Account, f"user-{number}")
        titles = {"supervisor": "Supervisor", "owner": "Project owner", "office": "Payroll officer"}
        is_on_crew = role in ("supervisor", "crew")
        site.people.append(
            Person(
                project_id=project_id,
                id=account.id,
                name=name,
                employee_number=number,
                job_title=titles.get(role) or site.random.choice(JOB_TITLES),
                # This range is reserved for fiction in Australia.
                phone=f"07 5550 {index:04d}",
                company_id="apex" if is_on_crew and crew_index >= 9 else "northline",
                crew_id=crews[crew_index].id if is_on_crew else None,
                role_ids=[role],
                has_login=account.password_hash is not None,
            )
        )
    await site.writer.save_all(site.people)
