from http import HTTPStatus

from fastapi import APIRouter

from curbsight.auth.dependencies import CurrentUser
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors
from curbsight.users import deletion, service
from curbsight.users.schemas import ProfileUpdate, UserProfile

router = APIRouter(
    prefix="/me", tags=["account"], responses=describe_errors(ErrorCode.UNAUTHENTICATED)
)


@router.get("")
def get_profile(services: AppServices, user: CurrentUser) -> UserProfile:
    with services.session_factory() as session:
        return service.build_profile(session, user, services.clock())


@router.patch("")
def update_profile(services: AppServices, user: CurrentUser, body: ProfileUpdate) -> UserProfile:
    with services.session_factory.begin() as session:
        updated_user = service.save_permit_zones(session, user.id, body.permit_zones)
        return service.build_profile(session, updated_user, services.clock())


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(services: AppServices, user: CurrentUser) -> None:
    """Remove the account with all of its rows and photos. This does not stop store billing."""
    deletion.delete_account(services, user)
