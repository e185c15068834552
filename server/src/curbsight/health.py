"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from curbsight.dependencies import AppServices
from curbsight.schemas import CamelModel

router = APIRouter(tags=["operation"])


class Health(CamelModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health() -> Health:
    """Report that the process is running."""
    return Health(status="ok")


@router.get("/ready")
def check_readiness(services: AppServices) -> Health:
    """Report that MySQL and Redis answer, and that the photo directory is writable."""
    with services.session_factory() as session:
        session.execute(select(1))
    services.redis.ping()
    services.photo_store.check_writable()
    return Health(status="ok")
