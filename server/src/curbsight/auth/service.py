"""The sign-in flow."""

import hashlib

from anyio import to_thread
from sqlalchemy import delete, select

from curbsight.auth import codes, sessions
from curbsight.auth.models import SignInCode, UserSession
from curbsight.services import Services
from curbsight.users.models import User


async def send_code(services: Services, email: str, client_host: str) -> None:
    """Mail a code, then save it. An undelivered code neither counts nor replaces the valid one."""
    await to_thread.run_sync(_check_rate_limits, services, email, client_host)
    code = services.generate_code(email)
    await services.mailer.send_code(email, code)
    await to_thread.run_sync(_save_delivered_code, services, email, code)


def _check_rate_limits(services: Services, email: str, client_host: str) -> None:
    settings = services.settings
    services.rate_limiter.count_request(settings.code_limit_per_client, f"client:{client_host}")
    services.rate_limiter.check_limit(settings.code_limit_per_address, _build_address_key(email))


def _save_delivered_code(services: Services, email: str, code: str) -> None:
    settings = services.settings
    services.rate_limiter.count_request(settings.code_limit_per_address, _build_address_key(email))
    with services.session_factory.begin() as session:
        codes.save_code(session, email, code, settings.secret_key, services.clock())


def _build_address_key(email: str) -> str:
    # Hashed, because the counter outlives an account that is deleted.
    return f"address:{hashlib.sha256(email.encode()).hexdigest()}"


def verify_code(services: Services, email: str, code: str) -> str:
    """Return a session token for the address's account, which is created if it is new."""
    now = services.clock()
    secret_key = services.settings.secret_key
    with services.session_factory.begin() as session:
        # A pasted code can contain spaces or punctuation.
        codes.consume_code(session, email, "".join(filter(str.isalnum, code)), secret_key, now)
        user = session.scalar(select(User).where(User.email == email).with_for_update())
        if user is None:
            user = User(email=email, created_at=now)
            session.add(user)
            session.flush()
        return sessions.issue_token(session, user.id, secret_key, now)


def purge_expired_credentials(services: Services) -> None:
    now = services.clock()
    with services.session_factory.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        session.execute(delete(UserSession).where(UserSession.expires_at <= now))
