from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from curbsight.auth import sessions
from curbsight.auth.models import UserSession
from curbsight.dependencies import AppServices
from curbsight.users.models import User


def _get_current_session(
    services: AppServices,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> UserSession:
    return sessions.authenticate_token(services, credentials.credentials)


CurrentSession = Annotated[UserSession, Depends(_get_current_session)]


async def _get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


# Detached from any database session, so it holds no connection. Change it through lock_user.
CurrentUser = Annotated[User, Depends(_get_current_user)]
