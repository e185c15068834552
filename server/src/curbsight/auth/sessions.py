"""Signed session tokens, each backed by a row so that it can be revoked."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from jose import JWTError, jwt
from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.orm import Session

from curbsight.auth.models import UserSession
from curbsight.errors import ApiError, ErrorCode
from curbsight.services import Services

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHENTICATED,
            "The token is invalid, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )


def issue_token(session: Session, user_id: UUID, secret_key: SecretStr, now: datetime) -> str:
    user_session = UserSession(id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    claims = {"sub": str(user_id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(services: Services, token: str) -> UserSession:
    try:
        claims = jwt.decode(
            token,
            services.settings.secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            # The row's expiry is checked below, against services.clock.
            options={"verify_exp": False, "require_jti": True},
        )
    except JWTError as error:
        raise InvalidTokenError from error
    with services.session_factory() as session:
        user_session = session.get(UserSession, UUID(claims["jti"]))
    if user_session is None or user_session.expires_at <= services.clock():
        raise InvalidTokenError
    return user_session


def revoke_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))
