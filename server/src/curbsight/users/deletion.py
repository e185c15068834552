"""Account deletion: one transaction deactivates the account, then its data is erased."""

import logging
from uuid import UUID

from sqlalchemy import delete, select

from curbsight.auth.models import SignInCode, UserSession
from curbsight.errors import OUTAGE_ERRORS
from curbsight.scans.models import Scan
from curbsight.scans.retention import purge_scans
from curbsight.services import Services
from curbsight.users.locking import lock_user
from curbsight.users.models import User

logger = logging.getLogger(__name__)


def delete_account(services: Services, user: User) -> None:
    _deactivate_account(services, user)
    try:
        _erase_account(services, user.id)
    except OUTAGE_ERRORS as error:
        # The client cannot retry without its token, so erase_deleted_accounts retries instead.
        logger.error("The erasure of user %s is postponed: %r", user.id, error)


def erase_deleted_accounts(services: Services) -> None:
    """Finish the deletions that a fault interrupted."""
    with services.session_factory() as session:
        user_ids = session.scalars(
            select(User.id).where(User.deletion_requested_at.is_not(None))
        ).all()
    for user_id in user_ids:
        _erase_account(services, user_id)


def _deactivate_account(services: Services, user: User) -> None:
    """Revoke the tokens, block further writes, and release the address for a new account."""
    with services.session_factory.begin() as session:
        # Before the user's lock, because sign-in locks these two rows in this order.
        session.execute(delete(SignInCode).where(SignInCode.email == user.email))
        locked_user = lock_user(session, user.id)
        locked_user.deletion_requested_at = services.clock()
        locked_user.email = f"{user.id}@deleted.invalid"
        session.execute(delete(UserSession).where(UserSession.user_id == user.id))


def _erase_account(services: Services, user_id: UUID) -> None:
    purge_scans(services, Scan.user_id == user_id)
    with services.session_factory.begin() as session:
        # The foreign keys cascade to every other table.
        session.execute(delete(User).where(User.id == user_id))
