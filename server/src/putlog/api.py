from fastapi import APIRouter

from putlog import health
from putlog.accounts.router import router as accounts_router
from putlog.errors import ErrorBody
from putlog.live.router import router as live_router
from putlog.media.router import router as media_router
from putlog.musters.router import router as musters_router
from putlog.projects.router import router as projects_router
from putlog.records.batch import router as batch_router
from putlog.records.history import router as history_router
from putlog.records.router import create_entity_router
from putlog.registry import ENTITIES


def create_api_router() -> APIRouter:
    router = APIRouter(
        responses={"4XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
    )
    # Routes are matched in order, and check-ins arrive in the largest bursts.
    router.include_router(musters_router)
    router.include_router(health.router)
    router.include_router(accounts_router)
    router.include_router(projects_router)
    router.include_router(history_router)
    router.include_router(batch_router)
    router.include_router(media_router)
    router.include_router(live_router)
    for entity in ENTITIES.values():
        router.include_router(create_entity_router(entity))
    return router
