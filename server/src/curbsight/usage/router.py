from fastapi import APIRouter

from curbsight.auth.dependencies import CurrentUser
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors
from curbsight.subscriptions.tier import get_tier
from curbsight.timezones import TimezoneName
from curbsight.usage import service
from curbsight.usage.schemas import Usage

router = APIRouter(tags=["usage"])


@router.get("/usage", responses=describe_errors(ErrorCode.UNAUTHENTICATED))
def get_usage(
    services: AppServices, user: CurrentUser, timezone: TimezoneName | None = None
) -> Usage:
    """Return today's scan count. `timezone` defaults to that of the last completed scan."""
    now = services.clock()
    with services.session_factory() as session:
        tier = get_tier(session, user.id, now)
        return service.get_usage(session, user.id, tier, timezone or user.timezone, now)
