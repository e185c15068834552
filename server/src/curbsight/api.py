"""Assembles the HTTP application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import APIRouter, FastAPI

from curbsight.access_log import redact_access_log
from curbsight.auth.router import router as auth_router
from curbsight.car_finder.router import router as car_finder_router
from curbsight.error_handlers import register_error_handlers
from curbsight.errors import ErrorCode, describe_errors
from curbsight.health import router as health_router
from curbsight.reminders.router import router as reminders_router
from curbsight.scans.progress_router import router as progress_router
from curbsight.scans.recovery import run_recovery_loop
from curbsight.scans.router import router as scans_router
from curbsight.services import Services
from curbsight.subscriptions.router import router as subscriptions_router
from curbsight.usage.router import router as usage_router
from curbsight.users.router import router as users_router

# Fits the largest JSON body, an App Store notification. The upload route sets its own limit.
MAX_BODY_BYTES = 128 * 1024

# On the app, the limit would answer outside the middleware that gives a 413 the error shape.
router = APIRouter(max_body_size=MAX_BODY_BYTES)
router.include_router(auth_router)
router.include_router(users_router)
router.include_router(usage_router)
router.include_router(scans_router)
router.include_router(progress_router)
router.include_router(reminders_router)
router.include_router(car_finder_router)
router.include_router(subscriptions_router)
router.include_router(health_router)


def create_app(services: Services) -> FastAPI:
    app = create_routed_app()
    app.state.services = services
    register_error_handlers(app)
    redact_access_log()
    return app


def create_routed_app() -> FastAPI:
    """Create the app without services, which is enough to describe it."""
    app = FastAPI(
        title="Curbsight",
        version=version("curbsight"),
        description="The WebSocket at /scans/progress takes a SessionToken as its first message, "
        "answers ProgressReady, then sends a ProgressEvent for each stage of the user's scans.",
        responses=describe_errors(
            ErrorCode.INVALID_REQUEST, ErrorCode.REQUEST_TOO_LARGE, ErrorCode.SERVICE_UNAVAILABLE
        ),
        generate_unique_id_function=lambda route: route.name,
        lifespan=_manage_lifespan,
    )
    app.include_router(router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(run_recovery_loop, services)
        yield
        task_group.cancel_scope.cancel()
    await services.progress_channel.close_connections()
