from fastapi import APIRouter

from curbsight.auth.dependencies import CurrentUser
from curbsight.car_finder import service
from curbsight.car_finder.schemas import SpotResponse
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors

router = APIRouter(tags=["car finder"])


@router.get("/spot", responses=describe_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.TRIAL_ENDED))
def get_spot(services: AppServices, user: CurrentUser) -> SpotResponse:
    """Return the most recent completed scan that has coordinates."""
    with services.session_factory() as session:
        return SpotResponse(spot=service.find_spot(session, user, services.clock()))
