from http import HTTPStatus

from fastapi import APIRouter, Request

from curbsight.auth import service, sessions
from curbsight.auth.dependencies import CurrentSession
from curbsight.auth.schemas import CodeRequest, CodeVerification, SessionToken
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(ErrorCode.RATE_LIMITED)
)
async def send_code(services: AppServices, request: Request, body: CodeRequest) -> None:
    """E-mail a six-digit sign-in code, which replaces any earlier code for the address."""
    client_host = request.client.host if request.client else ""
    await service.send_code(services, body.email, client_host)


@router.post(
    "/verify",
    responses=describe_errors(
        ErrorCode.INVALID_CODE, ErrorCode.CODE_EXPIRED, ErrorCode.TOO_MANY_ATTEMPTS
    ),
)
def verify_code(services: AppServices, body: CodeVerification) -> SessionToken:
    """Exchange a code for a session token. The first sign-in creates the account."""
    return SessionToken(token=service.verify_code(services, body.email, body.code))


@router.post(
    "/sign-out",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(ErrorCode.UNAUTHENTICATED),
)
def revoke_session(services: AppServices, user_session: CurrentSession) -> None:
    """Invalidate the request's token. Other devices stay signed in."""
    with services.session_factory.begin() as session:
        sessions.revoke_session(session, user_session.id)
