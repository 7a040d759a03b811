from fastapi import APIRouter

from putlog.accounts.dependencies import CurrentCaller
from putlog.database import RequestSession
from putlog.projects import service
from putlog.projects.schemas import ProjectRead, ProjectRevisions
from putlog.records.schemas import Page
from putlog.schemas import RecordId

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
async def list_projects(caller: CurrentCaller, session: RequestSession) -> Page[ProjectRead]:
    projects = await service.list_projects(session, caller)
    cursor = max((project.revision for project in projects), default=0)
    return Page(items=projects, cursor=cursor, has_more=False)


@router.get("/{id}/revisions")
async def get_project_revisions(
    id: RecordId, caller: CurrentCaller, session: RequestSession
) -> ProjectRevisions:
    return await service.get_revisions(session, caller, id)
