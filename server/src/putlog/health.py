from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from putlog.database import RequestSession
from putlog.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Return 200 when PostgreSQL answers, and 503 when it does not."""
    await session.exec(select(1))
    return Health()
