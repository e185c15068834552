from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, Query, Response

from curbsight.auth.dependencies import CurrentUser
from curbsight.dependencies import AppServices
from curbsight.errors import ErrorCode, describe_errors
from curbsight.scans import history, submission
from curbsight.scans.images import MAX_PHOTO_BYTES, create_thumbnail
from curbsight.scans.schemas import ScanDetail, ScanPage, ScanStatus, ScanUpload

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_FORM_OVERHEAD_BYTES = 64 * 1024
PHOTO_CACHE_HEADERS = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}

ScanId = Annotated[UUID, Path(alias="id")]

_NOT_FOUND = describe_errors(ErrorCode.NOT_FOUND)
_JPEG_OR_NOT_FOUND = {HTTPStatus.OK.value: {"content": {"image/jpeg": {}}}, **_NOT_FOUND}

router = APIRouter(
    prefix="/scans", tags=["scans"], responses=describe_errors(ErrorCode.UNAUTHENTICATED)
)


@router.post(
    "",
    max_body_size=MAX_PHOTO_BYTES + MAX_FORM_OVERHEAD_BYTES,
    responses={
        HTTPStatus.ACCEPTED.value: {"model": ScanDetail, "description": "Still analyzing"},
        **describe_errors(
            ErrorCode.QUOTA_EXCEEDED,
            ErrorCode.NOT_FOUND,
            ErrorCode.PHOTO_TOO_LARGE,
            ErrorCode.REQUEST_TOO_LARGE,
            ErrorCode.INVALID_REQUEST,
            ErrorCode.INVALID_PHOTO,
            ErrorCode.RATE_LIMITED,
        ),
    },
)
async def create_scan(
    services: AppServices,
    user: CurrentUser,
    upload: Annotated[ScanUpload, Form(media_type="multipart/form-data")],
    response: Response,
) -> ScanDetail:
    """Upload a photo and wait for its verdict. After a 202, poll GET /scans/{id}."""
    scan = await submission.submit_scan(services, user.id, upload)
    if scan.status is ScanStatus.ANALYZING:
        response.status_code = HTTPStatus.ACCEPTED
    return scan


@router.get("")
def list_scans(
    services: AppServices,
    user: CurrentUser,
    cursor: Annotated[
        str | None,
        Query(pattern=history.CURSOR_PATTERN, description="The previous page's nextCursor."),
    ] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> ScanPage:
    """List the user's unexpired scans, newest first."""
    return history.list_scans(services, user.id, cursor, limit)


@router.get("/{id}", responses=_NOT_FOUND)
def get_scan(services: AppServices, user: CurrentUser, scan_id: ScanId) -> ScanDetail:
    return history.get_scan_detail(services, user.id, scan_id)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, responses=_NOT_FOUND)
def delete_scan(services: AppServices, user: CurrentUser, scan_id: ScanId) -> None:
    """Delete the scan with its photo and reminder. The quota is not refunded."""
    history.delete_scan(services, user.id, scan_id)


@router.get("/{id}/photo", response_class=Response, responses=_JPEG_OR_NOT_FOUND)
def get_scan_photo(services: AppServices, user: CurrentUser, scan_id: ScanId) -> Response:
    photo_path = history.get_photo_path(services, user.id, scan_id)
    return _create_jpeg_response(services.photo_store.read_photo(photo_path))


@router.get("/{id}/thumbnail", response_class=Response, responses=_JPEG_OR_NOT_FOUND)
def get_scan_thumbnail(services: AppServices, user: CurrentUser, scan_id: ScanId) -> Response:
    photo_path = history.get_photo_path(services, user.id, scan_id)
    return _create_jpeg_response(create_thumbnail(services.photo_store.read_photo(photo_path)))


def _create_jpeg_response(content: bytes) -> Response:
    return Response(content, media_type="image/jpeg", headers=PHOTO_CACHE_HEADERS)
