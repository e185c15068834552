"""The row lock that serialises every change to one user's data."""

from uuid import UUID

from sqlalchemy.orm import Session

from curbsight.errors import ApiError, ErrorCode
from curbsight.users.models import User


class UserDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The account was deleted.")


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends. Take it before any other row lock."""
    user = session.get(User, user_id, with_for_update=True)
    if user is None or user.deletion_requested_at is not None:
        raise UserDeletedError
    return user
